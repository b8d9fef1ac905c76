appId: app.nightpin
name: A guest's favourite survives a restart
---
- runFlow: support/launch.yaml
- runFlow: support/open-hotel.yaml
- tapOn: Save Glacier Inn to favourites
- assertVisible: Remove Glacier Inn from favourites
- launchApp
- tapOn: Favourites
- assertVisible: .*Glacier Inn.*
