// Reading and writing files, with failures that say what went wrong.
#pragma once

#include <cstdint>
#include <filesystem>
#include <span>
#include <string>

namespace linnet {

/** `relative` under `home`. Throws if it would lie anywhere else. */
std::filesystem::path pathInside(const std::filesystem::path& home, const std::string& relative);

/** Several threads may read at once. */
class InputFile {
 public:
  explicit InputFile(std::filesystem::path path);
  InputFile(const InputFile&) = delete;
  InputFile& operator=(const InputFile&) = delete;
  ~InputFile();

  uint64_t size() const;
  void read(uint64_t offset, std::span<std::byte> into) const;
  std::string readAll() const;
  [[noreturn]] void damaged() const;

 private:
  std::filesystem::path path_;
  int descriptor_;
};

/** Appears under its name, whole, on `commit`; otherwise it leaves no file behind. */
class OutputFile {
 public:
  explicit OutputFile(std::filesystem::path path);
  OutputFile(const OutputFile&) = delete;
  OutputFile& operator=(const OutputFile&) = delete;
  ~OutputFile();

  uint64_t size() const { return size_; }
  void append(std::span<const std::byte> bytes) { write(size_, bytes); }
  void write(uint64_t offset, std::span<const std::byte> bytes);
  /** Waits until the bytes would survive a loss of power. */
  void sync();
  void commit();

 private:
  std::filesystem::path path_;
  std::string partial_;
  int descriptor_ = -1;
  uint64_t size_ = 0;
};

}  // namespace linnet
