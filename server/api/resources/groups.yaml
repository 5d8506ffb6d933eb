paths:
  /groups:
    get:
      operationId: listGroups
      tags: [groups]
      description: Lists the caller's active and pending groups, oldest membership first.
      parameters:
        - name: cursor
          in: query
          schema: {type: string, maxLength: 600}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createGroup
      tags: [groups]
      description: Creates a group with the caller as its admin, the caller's household and the group-wide thread.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}:
    get:
      operationId: getGroup
      tags: [groups]
      description: Returns a group to an active or pending member.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateGroup
      tags: [groups]
      description: Changes the given fields. Admins only.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupPatch'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteGroup
      tags: [groups]
      description: Deletes a group whose only active member is the caller; otherwise 409 group_not_empty.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/invite-code:
    post:
      operationId: resetInviteCode
      tags: [groups]
      description: Replaces the invite code. Admins only.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
  /invites/{code}:
    get:
      operationId: getInvite
      tags: [groups]
      description: Looks up a group or household code, ignoring case and spaces. An unknown code gets 404 invalid_invite.
      parameters:
        - name: code
          in: path
          required: true
          schema: {type: string, minLength: 1, maxLength: 40}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Error'}
  /invites/{code}/accept:
    post:
      operationId: acceptInvite
      tags: [groups]
      description: Joins the group. Has no effect for an existing member.
      parameters:
        - name: code
          in: path
          required: true
          schema: {type: string, minLength: 1, maxLength: 40}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteAcceptanceInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members:
    get:
      operationId: listMembers
      tags: [groups]
      description: Lists active members, and for admins the pending ones first.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          schema: {type: string, maxLength: 600}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members/{userId}/approval:
    put:
      operationId: approveMember
      tags: [groups]
      description: Activates a pending member. Admins only.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members/{userId}/role:
    put:
      operationId: setMemberRole
      tags: [groups]
      description: Promotes or demotes a member. Admins only; 409 last_admin.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoleInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /groups/{groupId}/members/{userId}:
    delete:
      operationId: removeMember
      tags: [groups]
      description: Leaves the group when userId is the caller's. Otherwise removes or declines the member, for admins only.
        409 last_admin.
      parameters:
        - name: groupId
          in: path
          required: true
          schema: {type: string, format: uuid}
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    GroupPrivacy:
      type: string
      enum: [inviteOnly, adminApproval]
    Role:
      type: string
      enum: [admin, member]
    MembershipStatus:
      type: string
      enum: [pending, active]
    Group:
      type: object
      description: A group as its caller sees it. All counts are 0 for a pending member.
      required:
        - id
        - name
        - description
        - privacy
        - role
        - status
        - householdId
        - isHouseholdComplete
        - householdCount
        - memberCount
        - adminCount
        - pendingCount
        - unreadCount
        - createdAt
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        photoUrl: {type: string}
        thumbnailUrl: {type: string}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        householdId:
          type: string
          format: uuid
          description: The caller's household.
        isHouseholdComplete:
          type: boolean
          description: False until the group's creator has edited their household.
        householdCount: {type: integer}
        memberCount: {type: integer}
        adminCount: {type: integer}
        pendingCount:
          type: integer
          description: Members awaiting approval. 0 unless the caller is an admin.
        unreadCount:
          type: integer
          description: Unread chat messages in threads that are not muted.
        inviteCode:
          type: string
          description: Admins only.
        inviteUrl:
          type: string
          description: Admins only.
        createdAt: {type: string, format: date-time}
    GroupList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Group'}
        nextCursor: {type: string}
    GroupInput:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 60}
        description: {type: string, maxLength: 500}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        photoUploadId: {type: string, format: uuid}
    GroupPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        description: {type: string, maxLength: 500}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        photoUploadId:
          type: string
          format: uuid
          nullable: true
          description: null removes the photo.
    Invite:
      type: object
      required: [groupId, groupName, description, requiresApproval]
      properties:
        groupId: {type: string, format: uuid}
        groupName: {type: string}
        description: {type: string}
        photoUrl:
          type: string
          description: Needs no token.
        requiresApproval: {type: boolean}
        householdName:
          type: string
          description: Present when the code adds an adult to an existing household.
        membershipStatus: {$ref: '#/components/schemas/MembershipStatus'}
    InviteAcceptanceInput:
      type: object
      description: household is required unless the code belongs to a household.
      properties:
        household: {$ref: '#/components/schemas/HouseholdInput'}
    Member:
      type: object
      required: [user, householdId, householdName, role, status, joinedAt]
      properties:
        user: {$ref: '#/components/schemas/Person'}
        householdId: {type: string, format: uuid}
        householdName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        joinedAt: {type: string, format: date-time}
    MemberList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Member'}
        nextCursor: {type: string}
    RoleInput:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/Role'}
