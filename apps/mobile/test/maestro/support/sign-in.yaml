# Signs in as ADDRESS, with the code from the development outbox.
appId: app.nightpin
---
- tapOn: Account
- tapOn: Sign in
- tapOn: you@example.com
- inputText: ${ADDRESS}
- tapOn: Send code
- assertVisible: Sign-in code
- inputText: ${output.api.getLatestCode(ADDRESS)}
- assertVisible: Interests
