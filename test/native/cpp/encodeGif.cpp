// Usage: encodeGif OUTPUT_PATH WIDTH_PX HEIGHT_PX FRAMES_PER_SECOND RRGGBB...
//
// Standard input holds, for each frame, a repeat count (int32, host byte order)
// and its RGBA bytes. Standard output receives the measurements as JSON.

#include <chrono>
#include <cstdio>
#include <cstdlib>
#include <exception>
#include <memory>
#include <new>

#include "GifEncoder.h"

namespace {

using Clock = std::chrono::steady_clock;

size_t allocatedByteCount = 0;

void encodeStandardInput(const chalkpoint::GifOptions& options) {
  std::vector<uint8_t> rgba(options.widthPx * options.heightPx * 4);
  allocatedByteCount = 0;
  std::chrono::duration<double, std::milli> encodeDuration{0};
  const auto measureStep = [&](const auto& step) {
    const Clock::time_point start = Clock::now();
    step();
    encodeDuration += Clock::now() - start;
  };

  std::unique_ptr<chalkpoint::GifEncoder> encoder;
  measureStep([&] { encoder = std::make_unique<chalkpoint::GifEncoder>(options); });
  int32_t repeatCount = 0;
  while (std::fread(&repeatCount, sizeof repeatCount, 1, stdin) == 1) {
    const size_t byteCount = std::fread(rgba.data(), 1, rgba.size(), stdin);
    measureStep([&] { encoder->appendFrame(rgba.data(), byteCount, repeatCount); });
  }
  measureStep([&] { encoder->finish(); });
  std::printf(
      "{\"encodeMs\": %f, \"allocatedBytes\": %zu}\n", encodeDuration.count(), allocatedByteCount);
}

} // namespace

void* operator new(size_t byteCount) {
  allocatedByteCount += byteCount;
  void* memory = std::malloc(byteCount);
  if (memory == nullptr) {
    throw std::bad_alloc();
  }
  return memory;
}

void operator delete(void* memory) noexcept {
  std::free(memory);
}

void operator delete(void* memory, size_t) noexcept {
  std::free(memory);
}

int main(int argumentCount, char** arguments) {
  if (argumentCount < 5) {
    std::fputs("Expected an output path, a size and a frame rate.\n", stderr);
    return EXIT_FAILURE;
  }
  try {
    chalkpoint::GifOptions options{
        arguments[1],
        std::stoi(arguments[2]),
        std::stoi(arguments[3]),
        std::stoi(arguments[4]),
        {}};
    for (int index = 5; index < argumentCount; index++) {
      options.palette.push_back(static_cast<uint32_t>(std::stoul(arguments[index], nullptr, 16)));
    }
    encodeStandardInput(options);
  } catch (const std::exception& error) {
    std::fprintf(stderr, "%s\n", error.what());
    return EXIT_FAILURE;
  }
  return EXIT_SUCCESS;
}
