#include "core/json.h"

#include <simdjson.h>

#include <algorithm>
#include <cmath>
#include <sstream>
#include <stdexcept>

namespace linnet {

// Copies simdjson's document, which keeps its very large header out of every other file.
struct Json::Builder {
  static Json build(simdjson::dom::element element, std::string_view name) {
    Json json;
    json.name_ = name;
    if (element.is_object()) {
      json.kind_ = Kind::kObject;
      for (auto [key, value] : simdjson::dom::object(element)) {
        json.children_.push_back(build(value, key));
      }
    } else if (element.is_array()) {
      json.kind_ = Kind::kArray;
      const simdjson::dom::array items(element);
      json.children_.reserve(items.size());
      for (auto item : items) json.children_.push_back(build(item, name));
    } else if (element.is_string()) {
      json.kind_ = Kind::kString;
      json.string_ = element.get_string().value();
    } else if (element.is_number()) {
      json.kind_ = Kind::kNumber;
      json.number_ = element.get_double().value();
    } else if (element.is_bool()) {
      json.kind_ = Kind::kBoolean;
      json.number_ = element.get_bool().value();
    }
    return json;
  }
};

Json Json::parse(std::string_view text) {
  simdjson::dom::parser parser;
  simdjson::dom::element root;
  const simdjson::padded_string padded(text);
  if (const auto error = parser.parse(padded).get(root)) {
    throw std::invalid_argument(std::string("Bad request: ") + simdjson::error_message(error));
  }
  return Builder::build(root, "request");
}

const Json* Json::find(std::string_view key) const {
  for (const Json& member : members()) {
    if (member.name_ == key && member.kind_ != Kind::kNull) return &member;
  }
  return nullptr;
}

bool Json::has(std::string_view key) const { return find(key) != nullptr; }

const Json& Json::operator[](std::string_view key) const {
  const Json* member = find(key);
  if (!member) reject("an object with \"" + std::string(key) + "\"");
  return *member;
}

const std::vector<Json>& Json::members() const {
  if (kind_ != Kind::kObject) reject("an object");
  return children_;
}

const std::vector<Json>& Json::items() const {
  if (kind_ != Kind::kArray) reject("a list");
  return children_;
}

double Json::number(double least, double most) const {
  if (kind_ != Kind::kNumber || number_ < least || number_ > most) {
    std::ostringstream range;
    range << "a number from " << least << " to " << most;
    if (kind_ == Kind::kNumber) range << ", not " << number_;
    reject(range.str());
  }
  return number_;
}

double Json::numberOr(std::string_view key, double fallback, double least, double most) const {
  const Json* member = find(key);
  return member ? member->number(least, most) : fallback;
}

int Json::integer(int least, int most) const {
  const double value = number(least, most);
  if (value != std::floor(value)) reject("a whole number");
  return static_cast<int>(value);
}

std::vector<float> Json::floats(double least, double most) const {
  std::vector<float> values;
  values.reserve(items().size());
  for (const Json& item : items()) values.push_back(static_cast<float>(item.number(least, most)));
  return values;
}

uint32_t Json::seed() const {
  const auto whole = static_cast<uint64_t>(static_cast<int64_t>(number(-0x1p53, 0x1p53)));
  return static_cast<uint32_t>(whole ^ (whole >> 32));
}

bool Json::boolean() const {
  if (kind_ != Kind::kBoolean) reject("true or false");
  return number_ != 0;
}

const std::string& Json::string() const {
  if (kind_ != Kind::kString) reject("text");
  return string_;
}

int Json::choice(std::initializer_list<std::string_view> options) const {
  const auto found = std::find(options.begin(), options.end(), string());
  if (found == options.end()) {
    std::string expectation = "one of:";
    for (const auto option : options) expectation.append(" ").append(option);
    reject(expectation);
  }
  return static_cast<int>(found - options.begin());
}

void Json::reject(const std::string& expectation) const {
  throw std::invalid_argument("Bad request: \"" + name_ + "\" must be " + expectation);
}

}  // namespace linnet
