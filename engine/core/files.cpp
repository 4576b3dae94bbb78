#include "core/files.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <algorithm>
#include <atomic>
#include <cerrno>
#include <stdexcept>
#include <system_error>
#include <utility>

namespace linnet {
namespace {

namespace fs = std::filesystem;

constexpr uint64_t kCopyBytes = 1 << 18;

thread_local const fs::path* partialFolder = nullptr;

// A full disk is named as Node names it, so that the app recognises both in one way.
[[noreturn]] void fail(const std::string& verb, const fs::path& path, int code) {
  const bool full = code == ENOSPC || code == EDQUOT;
  throw std::system_error(code, std::generic_category(),
                          (full ? "ENOSPC: cannot " : "Cannot ") + verb + " " + path.string());
}

/** Makes a rename durable. Errors are ignored, because some file systems cannot sync a directory.
 */
void syncDirectory(const fs::path& directory) {
  const int descriptor = ::open(directory.c_str(), O_RDONLY | O_CLOEXEC);
  if (descriptor < 0) return;
  ::fsync(descriptor);
  ::close(descriptor);
}

}  // namespace

fs::path pathInside(const fs::path& home, const std::string& relative) {
  const fs::path path = fs::path(relative).lexically_normal();
  if (!path.has_filename() || path.is_absolute() || path == "." || *path.begin() == ".." ||
      relative.find('\0') != std::string::npos) {
    throw std::invalid_argument("Bad request: not a file inside the home folder: " + relative);
  }
  return home / path;
}

InputFile::InputFile(fs::path path)
    : path_(std::move(path)), descriptor_(::open(path_.c_str(), O_RDONLY | O_CLOEXEC)) {
  if (descriptor_ < 0) fail("read", path_, errno);
}

InputFile::~InputFile() { ::close(descriptor_); }

uint64_t InputFile::size() const {
  struct stat status;
  if (::fstat(descriptor_, &status) != 0) fail("read", path_, errno);
  return status.st_size;
}

void InputFile::read(uint64_t offset, std::span<std::byte> into) const {
  while (!into.empty()) {
    const ssize_t count = ::pread(descriptor_, into.data(), into.size(), offset);
    if (count < 0 && errno == EINTR) continue;
    if (count < 0) fail("read", path_, errno);
    if (count == 0) damaged();
    into = into.subspan(count);
    offset += count;
  }
}

std::string InputFile::read(uint64_t offset, size_t count) const {
  std::string bytes(count, '\0');
  read(offset, std::as_writable_bytes(std::span(bytes)));
  return bytes;
}

void InputFile::damaged() const { throw std::runtime_error("Damaged file: " + path_.string()); }

PartialFolder::PartialFolder(fs::path folder) : folder_(std::move(folder)) {
  partialFolder = &folder_;
}

PartialFolder::~PartialFolder() { partialFolder = nullptr; }

OutputFile::OutputFile(fs::path path) : path_(std::move(path)) {
  static std::atomic<unsigned> serial;
  const fs::path waiting = partialFolder ? *partialFolder : path_.parent_path();
  partial_ = waiting / (std::to_string(::getpid()) + "-" + std::to_string(serial++) + ".partial");
  for (const fs::path& folder : {path_.parent_path(), waiting}) {
    std::error_code error;
    fs::create_directories(folder, error);
    if (error) fail("write", path_, error.value());
  }
  descriptor_ = ::open(partial_.c_str(), O_WRONLY | O_CREAT | O_TRUNC | O_CLOEXEC, 0666);
  if (descriptor_ < 0) fail("write", path_, errno);
}

OutputFile::~OutputFile() {
  if (descriptor_ >= 0) ::close(descriptor_);
  ::unlink(partial_.c_str());
}

void OutputFile::append(const InputFile& from, uint64_t first, uint64_t end) {
  for (uint64_t at = first; at < end; at += kCopyBytes) {
    append(from.read(at, std::min(kCopyBytes, end - at)));
  }
}

void OutputFile::write(uint64_t offset, std::span<const std::byte> bytes) {
  while (!bytes.empty()) {
    const ssize_t count = ::pwrite(descriptor_, bytes.data(), bytes.size(), offset);
    if (count < 0 && errno == EINTR) continue;
    if (count < 0) fail("write", path_, errno);
    bytes = bytes.subspan(count);
    offset += count;
  }
  size_ = std::max(size_, offset);
}

void OutputFile::sync() {
  if (::fsync(descriptor_) != 0) fail("write", path_, errno);
  isSynced_ = true;
}

void OutputFile::commit() {
  if (::close(std::exchange(descriptor_, -1)) != 0) fail("write", path_, errno);
  if (::rename(partial_.c_str(), path_.c_str()) != 0) fail("write", path_, errno);
  if (isSynced_) syncDirectory(path_.parent_path());
}

}  // namespace linnet
