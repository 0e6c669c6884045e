#pragma once

#include <cstdint>
#include <vector>

namespace chalkpoint {

/** Maps 0xRRGGBB colours to the nearest entry of a fixed palette. */
class ColorPalette {
 public:
  /** Throws std::invalid_argument unless there are 1 to 255 `colors`. */
  explicit ColorPalette(std::vector<uint32_t> colors);

  const std::vector<uint32_t>& getColors() const {
    return colors_;
  }

  uint8_t findNearestIndex(uint32_t color) {
    uint32_t& entry = cache_[(color * 2654435761u) >> (32 - kCacheBitCount)];
    if (entry >> 8 != color) {
      entry = color << 8 | searchNearestIndex(color);
    }
    return static_cast<uint8_t>(entry);
  }

 private:
  static constexpr int kCacheBitCount = 14;

  uint8_t searchNearestIndex(uint32_t color) const;

  std::vector<uint32_t> colors_;
  /** Direct-mapped; each entry is a colour above its 8-bit palette index. */
  std::vector<uint32_t> cache_;
};

} // namespace chalkpoint
