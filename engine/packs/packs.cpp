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
constexpr size_t kBlockBytes = 1 << 20;
constexpr size_t kLongestLine = 250;
constexpr size_t kMostFiles = 4096;

/** Thrown with the verdict on a pack that is not whole. */
struct Refusal {
  std::string verdict = "damaged";
};

/** Several files read as one, and hashed on the way. */
class Reader {
 public:
  Reader(const Json& parts, const fs::path& home) {
    for (const Json& part : parts.items()) {
      paths_.push_back(pathInside(home, part.string()));
      left_ += InputFile(paths_.back()).size();
    }
  }

  uint64_t left() const { return left_; }
  std::string digest() const { return hash_.digest(); }

  void read(std::span<std::byte> into) {
    if (into.size() > left_) throw Refusal();
    left_ -= into.size();
    while (!into.empty()) {
      if (offset_ == size_) {
        size_ = part_.emplace(paths_.at(opened_++)).size();
        offset_ = 0;
      }
      const auto stretch = into.first(std::min<uint64_t>(into.size(), size_ - offset_));
      part_->read(offset_, stretch);
      hash_.add(stretch);
      offset_ += stretch.size();
      into = into.subspan(stretch.size());
    }
  }

  std::string text(size_t length) {
    std::string letters(length, '\0');
    read(std::as_writable_bytes(std::span(letters)));
    return letters;
  }

  std::string line() {
    std::string letters;
    for (std::string letter; (letter = text(1)) != "\n"; letters += letter) {
      if (letters.size() == kLongestLine) throw Refusal();
    }
    return letters;
  }

 private:
  std::vector<fs::path> paths_;
  std::optional<InputFile> part_;
  size_t opened_ = 0;
  uint64_t left_ = 0, offset_ = 0, size_ = 0;
  Sha256 hash_;
};

struct Entry {
  fs::path path;
  uint64_t bytes = 0;
};

/** A name that is safe in a path and in JSON. */
bool isPlain(const fs::path& name) {
  const std::string letters = name.string();
  return !letters.empty() && letters[0] != '.' &&
         std::all_of(letters.begin(), letters.end(), [](unsigned char letter) {
           return letter >= ' ' && letter <= '~' && letter != '/' && letter != '\\' &&
                  letter != '"';
         });
}

/** A line such as "1024 voices/alto.safetensors". */
Entry readEntry(const std::string& line) {
  Entry entry;
  const auto [space, error] = std::from_chars(line.data(), line.data() + line.size(), entry.bytes);
  if (error != std::errc() || *space != ' ') throw Refusal();
  entry.path = line.substr(space + 1 - line.data());
  if (entry.path.empty() || !std::all_of(entry.path.begin(), entry.path.end(), isPlain)) {
    throw Refusal();
  }
  return entry;
}

/** Refuses, before anything is written, a list that does not account for the rest of the file. */
std::vector<Entry> readEntries(Reader& reader) {
  std::vector<Entry> entries;
  std::set<fs::path> paths;
  uint64_t bytes = Sha256::kDigits;
  for (std::string line; !(line = reader.line()).empty();) {
    const Entry& entry = entries.emplace_back(readEntry(line));
    const bool isNew = paths.insert(entry.path).second;
    if (!isNew || entry.bytes > reader.left() || entries.size() > kMostFiles) throw Refusal();
    bytes += entry.bytes;
  }
  for (const Entry& entry : entries) {
    for (fs::path above = entry.path.parent_path(); !above.empty(); above = above.parent_path()) {
      if (paths.count(above)) throw Refusal();
    }
  }
  if (entries.empty() || bytes != reader.left()) throw Refusal();
  return entries;
}

void extract(Reader& reader, const Entry& entry, const fs::path& folder) {
  OutputFile file(folder / entry.path);
  std::vector<std::byte> block;
  while (file.size() < entry.bytes) {
    block.resize(std::min<uint64_t>(kBlockBytes, entry.bytes - file.size()));
    reader.read(block);
    file.append(block);
  }
  file.sync();
  file.commit();
}

}  // namespace

std::string unpack(const Json& pack, const fs::path& home, const fs::path& folder) {
  Reader reader(pack["parts"], home);
  try {
    if (reader.left() < kSignature.size() || reader.text(kSignature.size()) != kSignature) {
      throw Refusal{"notPack"};
    }
    if (reader.line() != pack["id"].string()) throw Refusal{"otherPack"};
    for (const Entry& entry : readEntries(reader)) extract(reader, entry, folder);
    const std::string contents = reader.digest();
    if (reader.text(Sha256::kDigits) != contents) throw Refusal();
    if (pack.has("sha256") && reader.digest() != pack["sha256"].string()) throw Refusal();
    return R"("whole")";
  } catch (const Refusal& refusal) {
    return '"' + refusal.verdict + '"';
  }
}

std::string installed(const fs::path& packs) {
  std::string members;
  if (!fs::is_directory(packs)) return "{}";
  for (const fs::directory_entry& pack : fs::directory_iterator(packs)) {
    const fs::path id = pack.path().filename();
    if (!pack.is_directory() || !isPlain(id)) continue;
    uint64_t bytes = 0;
    for (const fs::directory_entry& file : fs::recursive_directory_iterator(pack)) {
      if (file.is_regular_file()) bytes += file.file_size();
    }
    members += (members.empty() ? "\"" : ",\"") + id.string() + "\":" + std::to_string(bytes);
  }
  return "{" + members + "}";
}

}  // namespace linnet::packs
