cmake_minimum_required(VERSION 3.22)

# React Native loads a library of this name.
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

set(ENGINE ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../engine)
add_subdirectory(${ENGINE} engine)
target_sources(appmodules PRIVATE ${ENGINE}/bindings/turbo/engine_module.cpp)
target_link_libraries(appmodules linnet_engine)
