#!/bin/bash
# The "Configure build" phase of the Runback target.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development server use cleartext HTTP on the local network. Info.plist itself allows none.
  info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist_path"
else
  source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts
fi
