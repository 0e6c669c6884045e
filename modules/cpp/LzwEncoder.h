#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "OutputFile.h"

namespace chalkpoint {

/** Writes GIF image data: variable-width LZW codes in 255-byte sub-blocks. */
class LzwEncoder {
 public:
  /** Every pixel index must be below 2 ^ `indexBitCount` (2 to 8). */
  LzwEncoder(OutputFile& file, int indexBitCount);

  void beginImage();

  void appendPixel(uint8_t index) {
    if (currentCode_ == kNoCode) {
      currentCode_ = index;
      return;
    }
    uint32_t& slot = findSlot(index);
    if (slot == kEmptySlot) {
      startString(index, slot);
    } else {
      currentCode_ = slot & kMaxCode;
    }
  }

  /** Requires at least one pixel since `beginImage`. */
  void endImage();

 private:
  static constexpr int kMaxCodeBitCount = 12;
  static constexpr uint32_t kMaxCode = (1u << kMaxCodeBitCount) - 1;
  static constexpr uint32_t kNoCode = kMaxCode + 1;
  static constexpr int kSlotBitCount = 14;
  static constexpr uint32_t kEmptySlot = 0;

  uint32_t getKey(uint8_t index) const {
    return currentCode_ << 8 | index;
  }

  /** Returns the slot that holds, or would hold, the current string + `index`. */
  uint32_t& findSlot(uint8_t index) {
    const uint32_t key = getKey(index);
    uint32_t position = (key * 2654435761u) >> (32 - kSlotBitCount);
    while (slots_[position] != kEmptySlot && slots_[position] >> kMaxCodeBitCount != key) {
      position = (position + 1) & ((1u << kSlotBitCount) - 1);
    }
    return slots_[position];
  }

  void startString(uint8_t index, uint32_t& emptySlot);
  void clearDictionary();
  void writeStringCode();
  void writeCode(uint32_t code);
  void writeByte(uint8_t byte);
  void flushSubBlock();

  OutputFile& file_;
  const int indexBitCount_;
  const uint32_t clearCode_;
  /** Open addressing; each entry is a 20-bit key above its 12-bit code. */
  std::vector<uint32_t> slots_;
  uint32_t currentCode_ = kNoCode;
  uint32_t nextCode_ = 0;
  int codeBitCount_ = 0;
  uint32_t pendingBits_ = 0;
  int pendingBitCount_ = 0;
  std::array<uint8_t, 255> subBlock_{};
  size_t subBlockSize_ = 0;
};

} // namespace chalkpoint
