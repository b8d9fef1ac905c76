appId: app.nightpin
name: Walking directions show a route, a duration and a distance
---
- runFlow: support/launch.yaml
- runFlow: support/open-hotel.yaml
- tapOn: Directions
- tapOn: Walking
- assertVisible: \d+ min
- assertVisible: '[\d.,]+ (m|km|ft|mi)'
# The route line has no accessibility node to match.
- takeScreenshot: walking-directions
