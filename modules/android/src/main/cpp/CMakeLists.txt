cmake_minimum_required(VERSION 3.13)
project(chalkpointmedia LANGUAGES CXX)

set(SHARED_SOURCE_DIR ${CMAKE_CURRENT_SOURCE_DIR}/../../../../cpp)
file(GLOB SHARED_SOURCES CONFIGURE_DEPENDS ${SHARED_SOURCE_DIR}/*.cpp)

add_library(chalkpointmedia SHARED MediaJni.cpp ${SHARED_SOURCES})
target_include_directories(chalkpointmedia PRIVATE ${SHARED_SOURCE_DIR})
target_compile_features(chalkpointmedia PRIVATE cxx_std_20)
# The per-pixel loops are optimized in debug builds too.
target_compile_options(chalkpointmedia PRIVATE -O2 -fexceptions)
