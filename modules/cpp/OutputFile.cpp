#include "OutputFile.h"

#include <cerrno>
#include <stdexcept>
#include <system_error>
#include <utility>

namespace chalkpoint {

namespace {

[[noreturn]] void throwFileError(const char* action, const std::string& path) {
  const int errorNumber = errno;
  throw std::system_error(errorNumber, std::generic_category(), action + path);
}

} // namespace

OutputFile::OutputFile(std::string path)
    : path_(std::move(path)), file_(std::fopen(path_.c_str(), "wb")) {
  if (file_ == nullptr) {
    throwFileError("Cannot create ", path_);
  }
}

OutputFile::~OutputFile() {
  if (file_ != nullptr) {
    std::fclose(file_);
  }
  if (!isCommitted_) {
    std::remove(path_.c_str());
  }
}

void OutputFile::writeBytes(const void* bytes, size_t byteCount) {
  if (std::fwrite(bytes, 1, byteCount, getOpenFile()) != byteCount) {
    throwFileError("Cannot write ", path_);
  }
}

void OutputFile::writeBytes(std::initializer_list<uint8_t> bytes) {
  writeBytes(bytes.begin(), bytes.size());
}

void OutputFile::writeUint16(int value) {
  writeBytes({static_cast<uint8_t>(value), static_cast<uint8_t>(value >> 8)});
}

void OutputFile::commit() {
  std::FILE* file = getOpenFile();
  file_ = nullptr;
  // Closing flushes the stdio buffer, so a full disk can first be seen here.
  if (std::fclose(file) != 0) {
    throwFileError("Cannot write ", path_);
  }
  isCommitted_ = true;
}

std::FILE* OutputFile::getOpenFile() const {
  if (file_ == nullptr) {
    throw std::logic_error(path_ + " is already closed.");
  }
  return file_;
}

} // namespace chalkpoint
