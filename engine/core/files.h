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
  std::string read(uint64_t offset, size_t count) const;
  std::string readAll() const { return read(0, size()); }
  [[noreturn]] void damaged() const;

 private:
  std::filesystem::path path_;
  int descriptor_;
};

/**
 * While this lasts, the files that its thread starts wait in `folder` until they are whole, and not
 * beside their targets. Clearing that one folder then clears all that a killed process left.
 */
class PartialFolder {
 public:
  explicit PartialFolder(std::filesystem::path folder);
  PartialFolder(const PartialFolder&) = delete;
  PartialFolder& operator=(const PartialFolder&) = delete;
  ~PartialFolder();

 private:
  std::filesystem::path folder_;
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
  void append(const std::string& bytes) { append(std::as_bytes(std::span(bytes))); }
  /** Copies another file's bytes from `first` up to `end`. */
  void append(const InputFile& from, uint64_t first, uint64_t end);
  void write(uint64_t offset, std::span<const std::byte> bytes);
  /** Flushes the bytes to storage, and makes `commit` flush the directory entry too. */
  void sync();
  void commit();

 private:
  std::filesystem::path path_;
  std::string partial_;
  int descriptor_ = -1;
  uint64_t size_ = 0;
  bool isSynced_ = false;
};

}  // namespace linnet
