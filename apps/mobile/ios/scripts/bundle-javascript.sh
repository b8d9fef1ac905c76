#!/bin/bash
# Xcode build phase: embeds the release bundle and uploads its source map to Sentry.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.ts"
export BUNDLE_COMMAND=export:embed
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('expo/bin/cli')")
export CLI_PATH

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

sentry_script=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/scripts/sentry-xcode.sh')")
/bin/bash "$sentry_script" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
