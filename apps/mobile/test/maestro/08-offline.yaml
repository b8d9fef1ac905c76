appId: app.nightpin
name: Airplane mode shows the saved results and disables Write review
tags: [android-only]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: support/launch.yaml
- runFlow: support/open-hotel.yaml
- back
- pressKey: Home
- setAirplaneMode: enabled
# A debug build needs Metro for a cold start, so the app is resumed.
- launchApp: { stopApp: false }
- assertVisible: Offline — showing saved results
- tapOn: List
- scrollUntilVisible: { element: 'Glacier Inn.*' }
- tapOn: Glacier Inn.*
- scrollUntilVisible: { element: Write review }
- assertVisible: { text: Write review, enabled: false }
