// Streams runs of FLAC frames to a file, under its stream info, seek table and tags (RFC 9639, 8).
#pragma once

#include "codec/flac_run.h"
#include "codec/label.h"
#include "codec/md5.h"
#include "core/files.h"

namespace linnet::codec {

class FlacFile {
 public:
  /** Throws on tags that Vorbis comments cannot hold. */
  FlacFile(const std::filesystem::path& path, int frames, const Tags& tags);

  void append(const FlacRun& run);
  /** Completes the file on disk, still out of sight. */
  void finish();
  void commit() { file_.commit(); }

 private:
  Bytes header() const;

  int frames_;
  std::string comments_;
  /** Where each run starts, in bytes from the first. */
  std::vector<uint64_t> runOffsets_;
  size_t runsWritten_ = 0;
  uint64_t audioBytes_ = 0;
  Md5 md5_;
  OutputFile file_;
};

}  // namespace linnet::codec
