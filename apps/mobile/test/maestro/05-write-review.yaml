appId: app.nightpin
name: A review is published and counts in the rating
onFlowComplete:
  - evalScript: ${output.api.deleteMember(output.member)}
---
- runFlow: support/launch.yaml
- evalScript: ${output.member = output.api.createMember()}
- runFlow:
    file: support/sign-in.yaml
    env:
      ADDRESS: ${output.member.email}
- runFlow: support/open-hotel.yaml
- runFlow:
    file: support/submit-review.yaml
    env:
      BODY: Quiet room, lovely staff.
- assertVisible: .*4\.0.*
- scrollUntilVisible: { element: Published }
