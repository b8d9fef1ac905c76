appId: app.nightpin
name: With location denied, Deals shows a city picker
---
- launchApp:
    clearState: true
    permissions: { all: deny }
# Android prompts again until the user has refused twice.
- tapOn: { text: Don.t allow, optional: true }
- tapOn: Deals
- tapOn: { text: Don.t allow, optional: true }
- assertVisible: Pick a city
- assertNotVisible: { id: deal-card }
