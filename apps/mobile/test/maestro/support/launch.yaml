# A fresh install among the fixture hotels, far from those of the sample world.
appId: app.nightpin
---
- runScript: api.js
- setLocation: { latitude: '64.65', longitude: '-18.3' }
- launchApp:
    clearState: true
    clearKeychain: true
    permissions: { all: allow }
- extendedWaitUntil: { visible: 5 hotels, timeout: 60000 }
