#include "packs/packs.h"

#include <algorithm>
#include <charconv>
#include <optional>
#include <set>
#include <vector>

#include "core/files.h"
#include "packs/sha256.h"

namespace linnet::packs {
namespace {

namespace fs = std::filesystem;

constexpr std::string_view kSignature = "Linnet pack 1\n";
constexpr size_t kBufferBytes = 1 << 20;
constexpr size_t kMaxLineLength = 200;
constexpr size_t kMaxEntryCount = 4096;

/** Thrown when validation fails. `status` is the PackStatus to report. */
struct InvalidPack {
  std::string status = "damaged";
};

/** Reads several files as one stream, and hashes every byte that it returns. */
class PackReader {
 public:
  PackReader(const Json& parts, const fs::path& home) {
    for (const Json& part : parts.items()) {
      partPaths_.push_back(pathInside(home, part.string()));
      remainingBytes_ += InputFile(partPaths_.back()).size();
    }
  }

  uint64_t getRemainingBytes() const { return remainingBytes_; }
  std::string getDigest() const { return hash_.digest(); }

  void readBytes(std::span<std::byte> buffer) {
    if (buffer.size() > remainingBytes_) throw InvalidPack();
    remainingBytes_ -= buffer.size();
    while (!buffer.empty()) {
      if (partOffset_ == partSize_) {
        partSize_ = part_.emplace(partPaths_.at(nextPartIndex_++)).size();
        partOffset_ = 0;
      }
      const auto chunk = buffer.first(std::min<uint64_t>(buffer.size(), partSize_ - partOffset_));
      part_->read(partOffset_, chunk);
      hash_.add(chunk);
      partOffset_ += chunk.size();
      buffer = buffer.subspan(chunk.size());
    }
  }

  std::string readString(size_t length) {
    std::string text(length, '\0');
    readBytes(std::as_writable_bytes(std::span(text)));
    return text;
  }

  std::string readLine() {
    std::string line;
    for (std::string character = readString(1); character != "\n"; character = readString(1)) {
      if (line.size() == kMaxLineLength) throw InvalidPack();
      line += character;
    }
    return line;
  }

 private:
  std::vector<fs::path> partPaths_;
  size_t nextPartIndex_ = 0;
  std::optional<InputFile> part_;
  uint64_t partOffset_ = 0;
  uint64_t partSize_ = 0;
  uint64_t remainingBytes_ = 0;
  Sha256 hash_;
};

struct Entry {
  fs::path path;
  uint64_t sizeBytes = 0;
};

bool isSafeCharacter(unsigned char character) {
  const bool isPrintableAscii = character >= ' ' && character <= '~';
  return isPrintableAscii && character != '/' && character != '\\' && character != '"';
}

/** True if `component` stays inside its parent directory and needs no escaping in JSON. */
bool isSafeComponent(const fs::path& component) {
  const std::string name = component.string();
  return !name.empty() && name[0] != '.' && std::all_of(name.begin(), name.end(), isSafeCharacter);
}

/** Parses an index line such as "1024 instruments/kit-0.json". */
Entry parseEntry(const std::string& line) {
  Entry entry;
  const auto [separator, error] =
      std::from_chars(line.data(), line.data() + line.size(), entry.sizeBytes);
  if (error != std::errc() || *separator != ' ') throw InvalidPack();
  entry.path = line.substr(separator + 1 - line.data());
  if (entry.path.empty() || !std::all_of(entry.path.begin(), entry.path.end(), isSafeComponent)) {
    throw InvalidPack();
  }
  return entry;
}

/** True if two entries have the same path, or if one entry's path is a directory of another's. */
bool hasPathConflict(const std::vector<Entry>& entries) {
  std::set<fs::path> paths;
  for (const Entry& entry : entries) {
    if (!paths.insert(entry.path).second) return true;
  }
  for (const fs::path& path : paths) {
    for (fs::path parent = path.parent_path(); !parent.empty(); parent = parent.parent_path()) {
      if (paths.contains(parent)) return true;
    }
  }
  return false;
}

/** Throws unless the entries' sizes and the trailing digest add up to the rest of the stream. */
std::vector<Entry> readIndex(PackReader& reader) {
  std::vector<Entry> entries;
  uint64_t expectedBytes = Sha256::kDigits;
  for (std::string line = reader.readLine(); !line.empty(); line = reader.readLine()) {
    const Entry entry = parseEntry(line);
    if (entry.sizeBytes > reader.getRemainingBytes() || entries.size() == kMaxEntryCount) {
      throw InvalidPack();
    }
    entries.push_back(entry);
    expectedBytes += entry.sizeBytes;
  }
  if (entries.empty() || hasPathConflict(entries) || expectedBytes != reader.getRemainingBytes()) {
    throw InvalidPack();
  }
  return entries;
}

void extractEntry(PackReader& reader, const Entry& entry, const fs::path& outputDirectory) {
  OutputFile file(outputDirectory / entry.path);
  std::vector<std::byte> buffer;
  while (file.size() < entry.sizeBytes) {
    buffer.resize(std::min<uint64_t>(kBufferBytes, entry.sizeBytes - file.size()));
    reader.readBytes(buffer);
    file.append(buffer);
  }
  file.sync();
  file.commit();
}

/** On a desktop, a second process can clear `outputDirectory` while this one is extracting. */
void requireExtractedFiles(const std::vector<Entry>& entries, const fs::path& outputDirectory) {
  for (const Entry& entry : entries) {
    const InputFile file(outputDirectory / entry.path);
    if (file.size() != entry.sizeBytes) file.damaged();
  }
}

uint64_t sumFileSizes(const fs::path& directory) {
  uint64_t totalBytes = 0;
  for (const fs::directory_entry& entry : fs::recursive_directory_iterator(directory)) {
    if (entry.is_regular_file()) totalBytes += entry.file_size();
  }
  return totalBytes;
}

}  // namespace

std::string extractPack(const Json& pack, const fs::path& home, const fs::path& outputDirectory) {
  PackReader reader(pack["parts"], home);
  try {
    if (reader.getRemainingBytes() < kSignature.size() ||
        reader.readString(kSignature.size()) != kSignature) {
      throw InvalidPack{"notPack"};
    }
    if (reader.readLine() != pack["id"].string()) throw InvalidPack{"otherPack"};
    const std::vector<Entry> entries = readIndex(reader);
    for (const Entry& entry : entries) extractEntry(reader, entry, outputDirectory);

    const std::string contentDigest = reader.getDigest();
    if (reader.readString(Sha256::kDigits) != contentDigest) throw InvalidPack();
    if (pack.has("sha256") && reader.getDigest() != pack["sha256"].string()) throw InvalidPack();
    requireExtractedFiles(entries, outputDirectory);
    return R"("valid")";
  } catch (const InvalidPack& error) {
    return '"' + error.status + '"';
  }
}

std::string listInstalledPacks(const fs::path& packsDirectory) {
  if (!fs::is_directory(packsDirectory)) return "{}";
  std::string members;
  for (const fs::directory_entry& pack : fs::directory_iterator(packsDirectory)) {
    const fs::path id = pack.path().filename();
    if (!pack.is_directory() || !isSafeComponent(id)) continue;
    if (!members.empty()) members += ',';
    members += '"' + id.string() + "\":" + std::to_string(sumFileSizes(pack.path()));
  }
  return "{" + members + "}";
}

}  // namespace linnet::packs
