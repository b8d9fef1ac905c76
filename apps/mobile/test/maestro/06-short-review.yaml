appId: app.nightpin
name: A review of 10 characters is refused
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
      BODY: Too short.
- assertVisible: Write at least 20 characters.
- openLink: nightpin://account/content
- assertVisible: Nothing here yet
