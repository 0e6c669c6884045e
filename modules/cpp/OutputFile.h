#pragma once

#include <cstddef>
#include <cstdint>
#include <cstdio>
#include <initializer_list>
#include <string>

namespace chalkpoint {

/**
 * A file that is deleted on destruction unless `commit` succeeded. Every
 * failure throws std::system_error with the errno value, such as ENOSPC.
 */
class OutputFile {
 public:
  explicit OutputFile(std::string path);
  ~OutputFile();
  OutputFile(const OutputFile&) = delete;
  OutputFile& operator=(const OutputFile&) = delete;

  void writeBytes(const void* bytes, size_t byteCount);
  void writeBytes(std::initializer_list<uint8_t> bytes);
  /** Writes `value` in little-endian order. */
  void writeUint16(int value);
  void commit();

 private:
  std::FILE* getOpenFile() const;

  std::string path_;
  std::FILE* file_;
  bool isCommitted_ = false;
};

} // namespace chalkpoint
