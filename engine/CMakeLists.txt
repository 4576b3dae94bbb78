# The engine as a static library, `linnet_engine`, which a phone build takes with add_subdirectory.
# Configured by itself, this also builds the desktop's Node-API addon and, on request, the tests.
cmake_minimum_required(VERSION 3.22)
project(linnet_engine C CXX)

option(LINNET_TESTS "Build the engine's tests" OFF)
option(LINNET_FUZZER "Build the libFuzzer executable; requires Clang" OFF)
set(LINNET_GOOGLETEST_SOURCE "" CACHE PATH "GoogleTest source directory, for a target that cannot link the installed library")

if(PROJECT_IS_TOP_LEVEL AND NOT CMAKE_BUILD_TYPE)
  set(CMAKE_BUILD_TYPE Release CACHE STRING "" FORCE)
endif()

# Asks Node where a package is, since an installed Linnet finds its packages hoisted above it.
function(find_node_package variable name)
  execute_process(
    COMMAND node -p "path.dirname(require.resolve('${name}/package.json'))"
    WORKING_DIRECTORY "${PROJECT_SOURCE_DIR}"
    OUTPUT_VARIABLE folder OUTPUT_STRIP_TRAILING_WHITESPACE
    COMMAND_ERROR_IS_FATAL ANY)
  set(${variable} "${folder}" PARENT_SCOPE)
endfunction()

find_node_package(SIMDJSON @nozbe/simdjson)
find_node_package(AUDIO_API react-native-audio-api)
find_package(Threads REQUIRED)

set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_C_VISIBILITY_PRESET hidden)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)

file(GLOB_RECURSE SOURCES CONFIGURE_DEPENDS RELATIVE "${PROJECT_SOURCE_DIR}" *.cpp)
list(FILTER SOURCES EXCLUDE REGEX "^bindings/")
set(TEST_SOURCES ${SOURCES})
list(FILTER SOURCES EXCLUDE REGEX "__tests__/")
list(FILTER TEST_SOURCES INCLUDE REGEX "__tests__/")

add_library(linnet_engine STATIC ${SOURCES}
  "${SIMDJSON}/src/simdjson.cpp"
  "${AUDIO_API}/common/cpp/audioapi/libs/pffft/pffft.c")
target_compile_features(linnet_engine PUBLIC cxx_std_20)
target_include_directories(linnet_engine PUBLIC "${PROJECT_SOURCE_DIR}")
target_include_directories(linnet_engine SYSTEM PRIVATE "${SIMDJSON}/src" "${AUDIO_API}/common/cpp")
# Requests are small, so simdjson's portable parser is enough, and it compiles in a third of the time.
target_compile_definitions(linnet_engine PRIVATE
  SIMDJSON_IMPLEMENTATION_FALLBACK=1 SIMDJSON_IMPLEMENTATION_ARM64=0 SIMDJSON_IMPLEMENTATION_ICELAKE=0
  SIMDJSON_IMPLEMENTATION_HASWELL=0 SIMDJSON_IMPLEMENTATION_WESTMERE=0)
# Without fused multiply-adds, x86-64 and arm64 round alike. The other two flags change no result
# and let loops with comparisons and square roots be vectorised.
target_compile_options(linnet_engine PRIVATE -O3 -ffp-contract=off -fno-math-errno -fno-trapping-math)
set_source_files_properties(${SOURCES} PROPERTIES COMPILE_OPTIONS "-Wall;-Wextra")
target_link_libraries(linnet_engine PUBLIC Threads::Threads)
# These two bring in most of the standard headers that the rest use.
target_precompile_headers(linnet_engine PRIVATE
  "$<$<COMPILE_LANGUAGE:CXX>:${PROJECT_SOURCE_DIR}/core/clip_file.h>"
  "$<$<COMPILE_LANGUAGE:CXX>:${PROJECT_SOURCE_DIR}/dsp/vectors.h>")

if(PROJECT_IS_TOP_LEVEL)
  find_node_package(ADDON_API node-addon-api)
  find_node_package(API_HEADERS node-api-headers)
  add_library(linnet MODULE bindings/node/addon.cpp)
  set_target_properties(linnet PROPERTIES PREFIX "" SUFFIX ".node")
  target_include_directories(linnet SYSTEM PRIVATE "${ADDON_API}" "${API_HEADERS}/include")
  target_compile_definitions(linnet PRIVATE NAPI_VERSION=8 NAPI_CPP_EXCEPTIONS)
  target_link_libraries(linnet PRIVATE linnet_engine)
  if(APPLE)
    target_link_options(linnet PRIVATE -undefined dynamic_lookup)
  endif()
endif()

if(LINNET_TESTS)
  if(LINNET_GOOGLETEST_SOURCE)
    add_subdirectory("${LINNET_GOOGLETEST_SOURCE}" googletest EXCLUDE_FROM_ALL)
  else()
    find_package(GTest REQUIRED)
  endif()
  enable_testing()
  add_executable(linnet_tests ${TEST_SOURCES})
  target_compile_definitions(linnet_tests PRIVATE LINNET_ASSETS="${PROJECT_SOURCE_DIR}/../assets")
  target_link_libraries(linnet_tests PRIVATE linnet_engine GTest::gtest_main)
  # One CTest test for each GoogleTest case, so that `ctest -j` runs them in parallel.
  include(GoogleTest)
  gtest_discover_tests(linnet_tests DISCOVERY_MODE PRE_TEST DISCOVERY_TIMEOUT 60 NO_PRETTY_VALUES)
endif()

if(LINNET_FUZZER)
  add_executable(linnet_fuzzer __tests__/fuzz_targets.cpp __tests__/fuzzer_entry.cpp)
  target_compile_definitions(linnet_fuzzer PRIVATE LINNET_ASSETS="${PROJECT_SOURCE_DIR}/../assets")
  target_link_libraries(linnet_fuzzer PRIVATE linnet_engine)
  target_link_options(linnet_fuzzer PRIVATE -fsanitize=fuzzer)
endif()
