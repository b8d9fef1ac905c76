appId: app.nightpin
---
- openLink: nightpin://hotel/${output.api.findHotelId('Glacier Inn')}
# iOS asks before it opens a link in an app.
- tapOn: { text: Open, optional: true }
- assertVisible: Directions
