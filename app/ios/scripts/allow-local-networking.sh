#!/bin/bash
# Build phase: lets a debug build reach Metro and the dev server over HTTP.
# It edits the built Info.plist, so a release build has no transport security exception.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the dev server.' "$plist_path"
fi
