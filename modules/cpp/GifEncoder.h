#pragma once

#include <cstdint>
#include <string>
#include <vector>

#include "ColorPalette.h"
#include "LzwEncoder.h"
#include "OutputFile.h"

namespace chalkpoint {

struct GifOptions {
  std::string outputPath;
  int widthPx;
  int heightPx;
  /** At most 50: browsers play a delay below 20 ms as 100 ms. */
  int framesPerSecond;
  /** 1 to 255 colours as 0xRRGGBB. */
  std::vector<uint32_t> palette;
};

/**
 * Writes a looping GIF that stores, for each frame, only the rectangle that
 * changed, with unchanged pixels transparent. All memory is allocated by the
 * constructor. The file is deleted on destruction unless `finish` succeeded.
 *
 * Throws std::invalid_argument for invalid input and std::system_error for a
 * failed write.
 */
class GifEncoder {
 public:
  explicit GifEncoder(const GifOptions& options);

  /**
   * `rgba` holds unpadded rows of R, G, B and an ignored byte. The image is
   * shown for `repeatCount` frame intervals.
   */
  void appendFrame(const uint8_t* rgba, size_t byteCount, int repeatCount);
  void finish();

 private:
  /** `right` and `bottom` are exclusive. */
  struct Region {
    int left;
    int top;
    int right;
    int bottom;
  };

  void writeHeader();
  int advanceClock(int repeatCount);
  Region updateIndices(const uint8_t* rgba);
  void writeImage(const Region& region, int delayCentiseconds);

  const int widthPx_;
  const int heightPx_;
  const int framesPerSecond_;
  ColorPalette palette_;
  const uint8_t transparentIndex_;
  const int indexBitCount_;
  /** The last frame's input; rows that equal it are skipped. */
  std::vector<uint8_t> previousRgba_;
  /** What a decoder shows after the images written so far. */
  std::vector<uint8_t> shownIndices_;
  std::vector<uint8_t> nextIndices_;
  int64_t elapsedIntervalCount_ = 0;
  OutputFile file_;
  LzwEncoder lzwEncoder_;
};

} // namespace chalkpoint
