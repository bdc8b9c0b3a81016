# Needs an installed debug build, and `npm run dev` with the sample data.
# Maestro cannot speak, so the flow types its request.
appId: com.saybite.app
name: First launch to directions
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: '40.7295'
    longitude: '-73.9965'

# Metro's first bundle can take minutes.
- extendedWaitUntil:
    visible: Continue
    timeout: 180000
- tapOn: Continue
- assertVisible: Search by voice

- tapOn: Type a request
- assertVisible: Cancel typing
- inputText: good ramen nearby
- pressKey: Enter
- extendedWaitUntil:
    visible: '1\. .+'
    timeout: 30000

- tapOn: Map
- tapOn: List
- assertVisible: 'Go to .+'

# The history survives a restart.
- launchApp
- tapOn: Search again for good ramen nearby
- tapOn: '1\. .+'

# The maps app replaces Detail and its opening hours.
- assertVisible: 'Today, .+|.*Check before you go'
- tapOn: Directions
- assertNotVisible: 'Today, .+|.*Check before you go'
