appId: app.nightpin
name: The 4 and 5 star chips leave only those pins
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: support/launch.yaml
# Shows that filtering needs no network; Maestro can switch it off on Android only.
- setAirplaneMode: enabled
- tapOn: 4 stars
- tapOn: 5 stars
- assertVisible: 2 hotels
- runFlow:
    when: { platform: iOS }
    commands:
      - assertVisible: Geyser House, .*
      - assertVisible: Aurora Palace, .*
      - assertNotVisible: Glacier Inn, .*
