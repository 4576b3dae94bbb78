// A parsed request. Every accessor checks what it finds and throws a message naming the field.
#pragma once

#include <cstdint>
#include <initializer_list>
#include <string>
#include <string_view>
#include <vector>

namespace linnet {

class Json {
 public:
  static Json parse(std::string_view text);

  /** False for a member that is missing or null. */
  bool has(std::string_view key) const;
  const Json& operator[](std::string_view key) const;
  /** An object's members, each of which knows its `name`. */
  const std::vector<Json>& members() const;
  const std::vector<Json>& items() const;
  const std::string& name() const { return name_; }

  double number(double least, double most) const;
  double numberOr(std::string_view key, double fallback, double least, double most) const;
  int integer(int least, int most) const;
  std::vector<float> floats(double least, double most) const;
  /** Any whole number that JavaScript holds exactly, folded to 32 bits. */
  uint32_t seed() const;
  bool boolean() const;
  const std::string& string() const;
  /** The place of this string among `options`. */
  int choice(std::initializer_list<std::string_view> options) const;

  /** Throws std::invalid_argument: this field "must be" `expectation`. */
  [[noreturn]] void reject(const std::string& expectation) const;

 private:
  enum class Kind { kNull, kBoolean, kNumber, kString, kArray, kObject };
  struct Builder;

  const Json* find(std::string_view key) const;

  Kind kind_ = Kind::kNull;
  double number_ = 0;
  std::string name_;
  std::string string_;
  std::vector<Json> children_;
};

}  // namespace linnet
