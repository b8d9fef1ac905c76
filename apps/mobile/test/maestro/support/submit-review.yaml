# Submits BODY with a rating of 4, from Hotel detail.
appId: app.nightpin
---
- scrollUntilVisible: { element: Write review }
- tapOn: Write review
- tapOn: 4 stars
- tapOn: What should other travellers know\?
- inputText: ${BODY}
- scrollUntilVisible: { element: Submit review }
- tapOn: Submit review
