appId: app.nightpin
name: A fresh install opens on the user, with price pins
---
- runFlow: support/launch.yaml
# Google Maps draws markers as bitmaps, which have no text to match.
- runFlow:
    when: { platform: iOS }
    commands:
      - assertVisible: Your location
      - assertVisible: Highland Hut, .*25
- takeScreenshot: map-opens-at-user
