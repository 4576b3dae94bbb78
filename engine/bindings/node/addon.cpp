// The desktop's binding: `run(command, request)` gives a promise, kept on Node's thread pool.
#include <napi.h>

#include <utility>

#include "commands.h"

#if defined(__GLIBC__)
#include <malloc.h>
#endif

namespace {

class Command : public Napi::AsyncWorker {
 public:
  Command(Napi::Env env, std::string name, std::string request)
      : AsyncWorker(env), deferred_(env), name_(std::move(name)), request_(std::move(request)) {}

  Napi::Promise promise() const { return deferred_.Promise(); }

 private:
  // AsyncWorker turns an exception thrown here into a call of OnError.
  void Execute() override { answer_ = linnet::run(name_, request_); }
  void OnOK() override { deferred_.Resolve(Napi::String::New(Env(), answer_)); }
  void OnError(const Napi::Error& error) override { deferred_.Reject(error.Value()); }

  Napi::Promise::Deferred deferred_;
  std::string name_, request_, answer_;
};

Napi::Value run(const Napi::CallbackInfo& call) {
  // A queued worker deletes itself.
  auto* command = new Command(call.Env(), call[0].As<Napi::String>(), call[1].As<Napi::String>());
  command->Queue();
  return command->promise();
}

/**
 * By default glibc raises both thresholds as large blocks are freed, and each pool thread's arena
 * then retains a whole clip's buffers. Fixed thresholds return those buffers to the system.
 */
void configureAllocator() {
#if defined(__GLIBC__)
  ::mallopt(M_MMAP_THRESHOLD, 2 << 20);
  ::mallopt(M_TRIM_THRESHOLD, 8 << 20);
#endif
}

Napi::Object initializeModule(Napi::Env env, Napi::Object exports) {
  configureAllocator();
  exports.Set("run", Napi::Function::New(env, run));
  return exports;
}

}  // namespace

NODE_API_MODULE(linnet, initializeModule)
