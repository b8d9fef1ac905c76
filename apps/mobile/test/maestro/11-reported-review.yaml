appId: app.nightpin
name: A review with three reports is hidden and queued
onFlowComplete:
  - evalScript: ${output.api.deleteMember(output.member)}
---
- runFlow: support/launch.yaml
- evalScript: ${output.member = output.api.createMember()}
- evalScript: ${output.api.createReportedReview(output.member, output.api.findHotelId('Glacier Inn'), 'Buy cheap watches on my website')}
- runFlow:
    file: support/sign-in.yaml
    env:
      ADDRESS: moderator@nightpin.example
- tapOn: Moderation
- scrollUntilVisible: { element: '.*Buy cheap watches.*', timeout: 60000 }
- runFlow: support/open-hotel.yaml
- tapOn: Reviews
- assertVisible: No reviews yet.*
