#!/bin/bash
# Build phase: fails a release build that has no server address.
set -e

if [ "$CONFIGURATION" != Debug ]; then
  source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  "$NODE_BINARY" "$SRCROOT/../scripts/checkServerUrl.js"
fi
