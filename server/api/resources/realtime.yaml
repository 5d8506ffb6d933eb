components:
  schemas:
    RealtimeEventType:
      type: string
      enum:
        - chat.message
        - chat.changed
        - slot.claimed
        - slot.released
        - rsvp.changed
        - member.joined
        - event.changed
        - signup.changed
        - post.changed
        - group.changed
        - notification.created
        - resync
        - heartbeat
    RealtimeEvent:
      type: object
      description: A frame of the WebSocket at /ws?token=, which follows all groups of its user. group.changed covers the
        group, its members, households and reports, and also reaches a user whose own membership changed. resync means that
        events may have been missed, so the client refetches. heartbeat arrives every 30 seconds, so a longer silence means
        that the connection is lost.
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/RealtimeEventType'}
        groupId:
          type: string
          format: uuid
          description: Absent on resync and heartbeat.
        resourceId:
          type: string
          format: uuid
          description: The thread (chat.*), sign-up (slot.*, signup.changed), event (rsvp.changed, event.changed), post
            or user (member.joined). Absent when several changed.
        message: {$ref: '#/components/schemas/Message'}
