appId: app.nightpin
name: A photo deleted in Account leaves the gallery
onFlowComplete:
  - evalScript: ${output.api.deleteMember(output.member)}
---
- runFlow: support/launch.yaml
- evalScript: ${output.member = output.api.createMember()}
- runFlow:
    file: support/sign-in.yaml
    env:
      ADDRESS: ${output.member.email}
- evalScript: ${output.api.uploadPhoto(output.member, output.api.findHotelId('Glacier Inn'), PHOTO_PATH)}
- runFlow: support/open-hotel.yaml
- tapOn: Photos
- assertVisible: { id: community-photo }
- openLink: nightpin://account/content
- tapOn: Delete
- tapOn: { text: Delete, rightOf: Cancel }
- assertVisible: Nothing here yet
- runFlow: support/open-hotel.yaml
- tapOn: Photos
- assertVisible: No photos from travellers yet.
