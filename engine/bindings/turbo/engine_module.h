// The phones' binding: a TurboModule whose `run` gives a promise, kept on a thread of its own.
#pragma once

#include <LinnetSpecsJSI.h>

#include <memory>
#include <string>

namespace facebook::react {

class EngineModule : public NativeEngineCxxSpec<EngineModule> {
 public:
  explicit EngineModule(std::shared_ptr<CallInvoker> invoker);

  AsyncPromise<std::string> run(jsi::Runtime& runtime, std::string command, std::string request);
};

}  // namespace facebook::react
