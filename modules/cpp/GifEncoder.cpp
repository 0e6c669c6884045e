#include "GifEncoder.h"

#include <algorithm>
#include <cstring>
#include <stdexcept>

namespace chalkpoint {

namespace {

constexpr int kBytesPerPixel = 4;
constexpr int kMaxSidePx = 4096;
constexpr int kMaxFramesPerSecond = 50;
constexpr int kMaxDelaySeconds = 655;

int requireInRange(const char* name, int value, int maximum) {
  if (value < 1 || value > maximum) {
    throw std::invalid_argument(
        std::string(name) + " must be 1 to " + std::to_string(maximum) + "; got " +
        std::to_string(value));
  }
  return value;
}

int getIndexBitCount(int highestIndex) {
  int bitCount = 2;
  while (highestIndex >> bitCount != 0) {
    bitCount++;
  }
  return bitCount;
}

uint32_t readColor(const uint8_t* pixel) {
  return static_cast<uint32_t>(pixel[0] << 16 | pixel[1] << 8 | pixel[2]);
}

} // namespace

GifEncoder::GifEncoder(const GifOptions& options)
    : widthPx_(requireInRange("widthPx", options.widthPx, kMaxSidePx)),
      heightPx_(requireInRange("heightPx", options.heightPx, kMaxSidePx)),
      framesPerSecond_(
          requireInRange("framesPerSecond", options.framesPerSecond, kMaxFramesPerSecond)),
      palette_(options.palette),
      transparentIndex_(static_cast<uint8_t>(options.palette.size())),
      indexBitCount_(getIndexBitCount(transparentIndex_)),
      previousRgba_(widthPx_ * heightPx_ * kBytesPerPixel),
      shownIndices_(widthPx_ * heightPx_, transparentIndex_),
      nextIndices_(shownIndices_),
      file_(options.outputPath),
      lzwEncoder_(file_, indexBitCount_) {
  writeHeader();
}

void GifEncoder::appendFrame(const uint8_t* rgba, size_t byteCount, int repeatCount) {
  if (byteCount != previousRgba_.size()) {
    throw std::invalid_argument(
        "byteCount must be " + std::to_string(previousRgba_.size()) + "; got " +
        std::to_string(byteCount));
  }
  requireInRange("repeatCount", repeatCount, kMaxDelaySeconds * framesPerSecond_);
  const Region region = updateIndices(rgba);
  writeImage(region, advanceClock(repeatCount));
}

void GifEncoder::finish() {
  if (elapsedIntervalCount_ == 0) {
    throw std::invalid_argument("A GIF needs at least one frame.");
  }
  file_.writeBytes({0x3B}); // Trailer.
  file_.commit();
}

void GifEncoder::writeHeader() {
  file_.writeBytes("GIF89a", 6);
  file_.writeUint16(widthPx_);
  file_.writeUint16(heightPx_);
  // A global table of 8-bit colours, background index 0 and square pixels.
  file_.writeBytes({static_cast<uint8_t>(0xF0 | (indexBitCount_ - 1)), 0, 0});

  std::vector<uint32_t> colorTable = palette_.getColors();
  colorTable.resize(size_t{1} << indexBitCount_);
  for (const uint32_t color : colorTable) {
    file_.writeBytes(
        {static_cast<uint8_t>(color >> 16),
         static_cast<uint8_t>(color >> 8),
         static_cast<uint8_t>(color)});
  }

  // The application extension that makes the animation loop forever.
  file_.writeBytes({0x21, 0xFF, 11});
  file_.writeBytes("NETSCAPE2.0", 11);
  file_.writeBytes({3, 1, 0, 0, 0});
}

/** Returns the delay in centiseconds; rounding errors do not accumulate. */
int GifEncoder::advanceClock(int repeatCount) {
  const int64_t start = elapsedIntervalCount_ * 100 / framesPerSecond_;
  elapsedIntervalCount_ += repeatCount;
  const int64_t end = elapsedIntervalCount_ * 100 / framesPerSecond_;
  return static_cast<int>(end - start);
}

/** Fills `nextIndices_` and returns the bounds of the indices that changed. */
GifEncoder::Region GifEncoder::updateIndices(const uint8_t* rgba) {
  const bool isFirstFrame = elapsedIntervalCount_ == 0;
  const size_t rowByteCount = static_cast<size_t>(widthPx_) * kBytesPerPixel;
  Region region{widthPx_, heightPx_, 0, 0};
  for (int y = 0; y < heightPx_; y++) {
    const uint8_t* row = rgba + y * rowByteCount;
    uint8_t* previousRow = &previousRgba_[y * rowByteCount];
    if (!isFirstFrame && std::memcmp(row, previousRow, rowByteCount) == 0) {
      continue;
    }
    uint8_t* indexRow = &nextIndices_[y * widthPx_];
    for (int x = 0; x < widthPx_; x++) {
      const uint8_t* pixel = row + x * kBytesPerPixel;
      const uint8_t* previousPixel = previousRow + x * kBytesPerPixel;
      if (!isFirstFrame && std::memcmp(pixel, previousPixel, kBytesPerPixel) == 0) {
        continue;
      }
      const uint8_t index = palette_.findNearestIndex(readColor(pixel));
      if (index != indexRow[x]) {
        indexRow[x] = index;
        region = {
            std::min(region.left, x),
            std::min(region.top, y),
            std::max(region.right, x + 1),
            y + 1};
      }
    }
    std::memcpy(previousRow, row, rowByteCount);
  }
  // An unchanged frame still needs one pixel to carry its delay.
  return region.bottom == 0 ? Region{0, 0, 1, 1} : region;
}

void GifEncoder::writeImage(const Region& region, int delayCentiseconds) {
  // Graphic control extension: keep the previous image; one index is
  // transparent.
  file_.writeBytes({0x21, 0xF9, 4, 0x05});
  file_.writeUint16(delayCentiseconds);
  file_.writeBytes({transparentIndex_, 0});

  // Image descriptor without a local colour table.
  file_.writeBytes({0x2C});
  file_.writeUint16(region.left);
  file_.writeUint16(region.top);
  file_.writeUint16(region.right - region.left);
  file_.writeUint16(region.bottom - region.top);
  file_.writeBytes({0});

  lzwEncoder_.beginImage();
  for (int y = region.top; y < region.bottom; y++) {
    const uint8_t* nextRow = &nextIndices_[y * widthPx_];
    uint8_t* shownRow = &shownIndices_[y * widthPx_];
    for (int x = region.left; x < region.right; x++) {
      lzwEncoder_.appendPixel(nextRow[x] == shownRow[x] ? transparentIndex_ : nextRow[x]);
      shownRow[x] = nextRow[x];
    }
  }
  lzwEncoder_.endImage();
}

} // namespace chalkpoint
