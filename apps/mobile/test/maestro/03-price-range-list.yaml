appId: app.nightpin
name: The List holds the hotels that overlap 50–120, cheapest first
---
- runFlow: support/launch.yaml
- stopApp
- openLink: nightpin:///?bbox=-18.4_64.6_-18.2_64.7&price=50_120&sort=distance
- tapOn: { text: Open, optional: true }
- extendedWaitUntil: { visible: 3 hotels, timeout: 60000 }
- tapOn: List
- tapOn: Price
- assertVisible: { text: '.*Lava Lodge.*', above: '.*Glacier Inn.*' }
- scrollUntilVisible: { element: '.*Geyser House.*' }
- assertVisible: { text: '.*Glacier Inn.*', above: '.*Geyser House.*' }
- assertNotVisible: .*(Highland Hut|Aurora Palace).*
