appId: app.nightpin
name: A deal that has ended is not listed
---
- runFlow: support/launch.yaml
- tapOn: Deals
- assertVisible: .*Geyser House.*
- assertNotVisible: .*Glacier Inn.*
