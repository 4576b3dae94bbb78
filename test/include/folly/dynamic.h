// React Native's headers reference folly::dynamic, which the engine's binding never uses. Debian
// does not package Folly, so scripts/native.mjs type-checks the binding against this declaration.
#pragma once

namespace folly {
struct dynamic {};
}  // namespace folly
