#!/bin/sh
# Adds compiler flags, which React Native's Xcode script has no setting for. docs/phone.md gives the reason.
set -e

COMPILER_MANIFEST=$("$NODE_BINARY" --print "require.resolve('hermes-compiler/package.json')")
exec "$(dirname "$COMPILER_MANIFEST")/hermesc/osx-bin/hermesc" -fstrip-function-names -fno-inline "$@"
