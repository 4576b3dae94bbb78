#include "bindings/turbo/engine_module.h"

#include <exception>
#include <thread>
#include <utility>

#include "commands.h"

namespace facebook::react {

EngineModule::EngineModule(std::shared_ptr<CallInvoker> invoker)
    : NativeEngineCxxSpec(std::move(invoker)) {}

AsyncPromise<std::string> EngineModule::run(jsi::Runtime& runtime, std::string command,
                                            std::string request) {
  AsyncPromise<std::string> promise(runtime, jsInvoker_);
  // The caller limits how many commands run at once, so no pool is needed.
  std::thread([promise, command = std::move(command), request = std::move(request)]() mutable {
    try {
      promise.resolve(linnet::run(command, request));
    } catch (const std::exception& error) {
      promise.reject(Error(error.what()));
    }
  }).detach();
  return promise;
}

}  // namespace facebook::react
