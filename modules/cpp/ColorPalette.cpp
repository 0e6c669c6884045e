#include "ColorPalette.h"

#include <climits>
#include <stdexcept>
#include <string>
#include <utility>

namespace chalkpoint {

namespace {

/** One of GIF's 256 indices is reserved for transparency. */
constexpr size_t kMaxColorCount = 255;

int getSquaredDistance(uint32_t first, uint32_t second) {
  int sum = 0;
  for (int shift = 0; shift <= 16; shift += 8) {
    const int difference =
        static_cast<int>(first >> shift & 0xFF) - static_cast<int>(second >> shift & 0xFF);
    sum += difference * difference;
  }
  return sum;
}

} // namespace

ColorPalette::ColorPalette(std::vector<uint32_t> colors) : colors_(std::move(colors)) {
  if (colors_.empty() || colors_.size() > kMaxColorCount) {
    throw std::invalid_argument(
        "palette must have 1 to 255 colours; got " + std::to_string(colors_.size()));
  }
  // Every slot starts as a valid entry for black, so no slot is ever "empty".
  cache_.assign(size_t{1} << kCacheBitCount, searchNearestIndex(0));
}

uint8_t ColorPalette::searchNearestIndex(uint32_t color) const {
  size_t nearestIndex = 0;
  int nearestDistance = INT_MAX;
  for (size_t index = 0; index < colors_.size(); index++) {
    const int distance = getSquaredDistance(color, colors_[index]);
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestIndex = index;
    }
  }
  return static_cast<uint8_t>(nearestIndex);
}

} // namespace chalkpoint
