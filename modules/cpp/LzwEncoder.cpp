#include "LzwEncoder.h"

#include <algorithm>

namespace chalkpoint {

LzwEncoder::LzwEncoder(OutputFile& file, int indexBitCount)
    : file_(file),
      indexBitCount_(indexBitCount),
      clearCode_(1u << indexBitCount),
      slots_(size_t{1} << kSlotBitCount) {}

void LzwEncoder::beginImage() {
  file_.writeBytes({static_cast<uint8_t>(indexBitCount_)});
  currentCode_ = kNoCode;
  codeBitCount_ = indexBitCount_ + 1;
  clearDictionary();
}

void LzwEncoder::endImage() {
  const uint32_t endCode = clearCode_ + 1;
  writeStringCode();
  writeCode(endCode);
  if (pendingBitCount_ > 0) {
    writeByte(static_cast<uint8_t>(pendingBits_));
  }
  pendingBits_ = 0;
  pendingBitCount_ = 0;
  if (subBlockSize_ > 0) {
    flushSubBlock();
  }
  file_.writeBytes({0});
}

void LzwEncoder::startString(uint8_t index, uint32_t& emptySlot) {
  writeStringCode();
  if (nextCode_ > kMaxCode) {
    clearDictionary();
  } else {
    emptySlot = getKey(index) << kMaxCodeBitCount | nextCode_++;
  }
  currentCode_ = index;
}

void LzwEncoder::clearDictionary() {
  writeCode(clearCode_);
  std::fill(slots_.begin(), slots_.end(), kEmptySlot);
  nextCode_ = clearCode_ + 2;
  codeBitCount_ = indexBitCount_ + 1;
}

void LzwEncoder::writeStringCode() {
  writeCode(currentCode_);
  // A decoder widens its codes here, also after an image's last string.
  if (nextCode_ == 1u << codeBitCount_ && codeBitCount_ < kMaxCodeBitCount) {
    codeBitCount_++;
  }
}

void LzwEncoder::writeCode(uint32_t code) {
  pendingBits_ |= code << pendingBitCount_;
  pendingBitCount_ += codeBitCount_;
  while (pendingBitCount_ >= 8) {
    writeByte(static_cast<uint8_t>(pendingBits_));
    pendingBits_ >>= 8;
    pendingBitCount_ -= 8;
  }
}

void LzwEncoder::writeByte(uint8_t byte) {
  subBlock_[subBlockSize_++] = byte;
  if (subBlockSize_ == subBlock_.size()) {
    flushSubBlock();
  }
}

void LzwEncoder::flushSubBlock() {
  file_.writeBytes({static_cast<uint8_t>(subBlockSize_)});
  file_.writeBytes(subBlock_.data(), subBlockSize_);
  subBlockSize_ = 0;
}

} // namespace chalkpoint
