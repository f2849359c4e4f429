openapi: 3.0.3
info:
  title: Stepwell API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account and all its data. Every token of the account
        then gets 401.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountDeletion'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/export:
    get:
      operationId: exportAccount
      description: 'Everything held about the user: the account, an array of rows
        per table, and photos.'
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{attachment_id}:
    get:
      operationId: getAttachment
      parameters:
      - in: path
        name: attachment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAttachment
      parameters:
      - in: path
        name: attachment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/change-password:
    post:
      operationId: changePassword
      description: Sets the password and signs out every other device.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the password and signs out every device.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetConfirmRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-request:
    post:
      operationId: requestPasswordReset
      description: Emails a code if the account exists. The response does not reveal
        whether it does.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signin:
    post:
      operationId: signIn
      description: A route that needs no token, and ignores one that is sent.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: signUp
      description: A route that needs no token, and ignores one that is sent.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drafts:
    get:
      operationId: listDrafts
      description: The user's drafts, most recently changed first.
      tags:
      - drafts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Draft'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drafts/{draft_id}:
    put:
      operationId: saveDraft
      description: |-
        Creates or replaces a draft, and returns the version with the later `updatedAt`.

        409 `draft_submitted` if it has a ready plan; 409 `draft_limit_reached` at 50 open drafts.
      parameters:
      - in: path
        name: draft_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drafts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftSaveRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteDraft
      description: Also deletes its failed or generating plan. 409 `draft_submitted`
        if it is ready.
      parameters:
      - in: path
        name: draft_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drafts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: checkHealth
      description: Succeeds when PostgreSQL and Redis both respond.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: listPlans
      description: The user's plans, newest first.
      tags:
      - plans
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PlanListItem'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{plan_id}:
    get:
      operationId: getPlan
      parameters:
      - in: path
        name: plan_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: editPlan
      description: 409 `plan_not_ready` if the plan is generating or failed.
      parameters:
      - in: path
        name: plan_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlanEditRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deletePlan
      description: Also deletes its assessment. The monthly quota is not refunded.
      parameters:
      - in: path
        name: plan_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{plan_id}/reschedule:
    post:
      operationId: reschedulePlan
      description: Recomputes the open dates from a new release date. Uses no quota.
      parameters:
      - in: path
        name: plan_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{plan_id}/steps:
    post:
      operationId: addStep
      description: The due date decides the phase. 409 `step_limit_reached` at 80
        steps.
      parameters:
      - in: path
        name: plan_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/generate:
    post:
      operationId: generatePlan
      description: |-
        Starts a plan. A repeated request returns the same plan, or retries a failed one.

        400 names the missing or inconsistent answers; 429 `quota_exceeded` at the monthly limit.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GeneratePlanRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanListItem'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profile:
    get:
      operationId: getProfile
      tags:
      - profile
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: updateProfile
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resources:
    get:
      operationId: listResources
      description: Active resources, the most useful type first.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - employment
          - housing
          - health
          - education
          - legal
          - recovery
          - transportation
          - financial
          - ''
          type: string
      - in: query
        name: county
        schema:
          enum:
          - Alamance
          - Alexander
          - Alleghany
          - Anson
          - Ashe
          - Avery
          - Beaufort
          - Bertie
          - Bladen
          - Brunswick
          - Buncombe
          - Burke
          - Cabarrus
          - Caldwell
          - Camden
          - Carteret
          - Caswell
          - Catawba
          - Chatham
          - Cherokee
          - Chowan
          - Clay
          - Cleveland
          - Columbus
          - Craven
          - Cumberland
          - Currituck
          - Dare
          - Davidson
          - Davie
          - Duplin
          - Durham
          - Edgecombe
          - Forsyth
          - Franklin
          - Gaston
          - Gates
          - Graham
          - Granville
          - Greene
          - Guilford
          - Halifax
          - Harnett
          - Haywood
          - Henderson
          - Hertford
          - Hoke
          - Hyde
          - Iredell
          - Jackson
          - Johnston
          - Jones
          - Lee
          - Lenoir
          - Lincoln
          - Macon
          - Madison
          - Martin
          - McDowell
          - Mecklenburg
          - Mitchell
          - Montgomery
          - Moore
          - Nash
          - New Hanover
          - Northampton
          - Onslow
          - Orange
          - Pamlico
          - Pasquotank
          - Pender
          - Perquimans
          - Person
          - Pitt
          - Polk
          - Randolph
          - Richmond
          - Robeson
          - Rockingham
          - Rowan
          - Rutherford
          - Sampson
          - Scotland
          - Stanly
          - Stokes
          - Surry
          - Swain
          - Transylvania
          - Tyrrell
          - Union
          - Vance
          - Wake
          - Warren
          - Washington
          - Watauga
          - Wayne
          - Wilkes
          - Wilson
          - Yadkin
          - Yancey
          - ''
          type: string
      - in: query
        name: includeServiceArea
        schema:
          type: boolean
        description: True adds resources based elsewhere that serve the county. A
          search for a regional service that the county lacks also gets the nearest
          ones in other counties.
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        description: Search text. Only the best matches are returned, best first.
      - in: query
        name: veteran
        schema:
          type: boolean
        description: True keeps only veteran-focused resources.
      tags:
      - resources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Resource'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resources/{resource_id}:
    get:
      operationId: getResource
      description: An inactive resource is returned too, because a plan may still
        link to it.
      parameters:
      - in: path
        name: resource_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resources/{resource_id}/reports:
    post:
      operationId: reportResourceProblem
      description: The report does not record who sent it.
      parameters:
      - in: path
        name: resource_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProblemReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resources/credits:
    get:
      operationId: listDataCredits
      tags:
      - resources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DataCredit'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /steps/{step_id}:
    patch:
      operationId: editStep
      description: A new due date moves the step's open tasks by as many days.
      parameters:
      - in: path
        name: step_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStepEditRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteStep
      parameters:
      - in: path
        name: step_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /steps/{step_id}/attachments:
    get:
      operationId: listAttachments
      description: The step's photos, oldest first.
      parameters:
      - in: path
        name: step_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: addAttachment
      description: |-
        400 `not_an_image`; 413 `file_too_large` or `too_many_pixels`; 409
        `attachment_limit_reached` or `storage_limit_reached`.
      parameters:
      - in: path
        name: step_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /steps/{step_id}/tasks:
    post:
      operationId: addTask
      description: |-
        Reopens the step. The default due date is the step's, or today if that has passed.

        409 `task_limit_reached` at 20 tasks.
      parameters:
      - in: path
        name: step_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{task_id}:
    patch:
      operationId: editTask
      description: Ticking a step's last open task ticks the step. Unticking a task
        unticks it.
      parameters:
      - in: path
        name: task_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskEditRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountDeletion:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        deleted:
          type: boolean
      required:
      - deleted
    Attachment:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        byteCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - byteCount
      - createdAt
      - id
    AttachmentUploadRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
          description: Makes a retry safe.
        file:
          type: string
          format: binary
          description: A JPEG, PNG or WebP image.
      required:
      - file
    BudgetLevel:
      enum:
      - none
      - low
      - moderate
      type: string
    Category:
      enum:
      - employment
      - housing
      - health
      - education
      - legal
      - recovery
      - transportation
      - financial
      type: string
    County:
      enum:
      - Alamance
      - Alexander
      - Alleghany
      - Anson
      - Ashe
      - Avery
      - Beaufort
      - Bertie
      - Bladen
      - Brunswick
      - Buncombe
      - Burke
      - Cabarrus
      - Caldwell
      - Camden
      - Carteret
      - Caswell
      - Catawba
      - Chatham
      - Cherokee
      - Chowan
      - Clay
      - Cleveland
      - Columbus
      - Craven
      - Cumberland
      - Currituck
      - Dare
      - Davidson
      - Davie
      - Duplin
      - Durham
      - Edgecombe
      - Forsyth
      - Franklin
      - Gaston
      - Gates
      - Graham
      - Granville
      - Greene
      - Guilford
      - Halifax
      - Harnett
      - Haywood
      - Henderson
      - Hertford
      - Hoke
      - Hyde
      - Iredell
      - Jackson
      - Johnston
      - Jones
      - Lee
      - Lenoir
      - Lincoln
      - Macon
      - Madison
      - Martin
      - McDowell
      - Mecklenburg
      - Mitchell
      - Montgomery
      - Moore
      - Nash
      - New Hanover
      - Northampton
      - Onslow
      - Orange
      - Pamlico
      - Pasquotank
      - Pender
      - Perquimans
      - Person
      - Pitt
      - Polk
      - Randolph
      - Richmond
      - Robeson
      - Rockingham
      - Rowan
      - Rutherford
      - Sampson
      - Scotland
      - Stanly
      - Stokes
      - Surry
      - Swain
      - Transylvania
      - Tyrrell
      - Union
      - Vance
      - Wake
      - Warren
      - Washington
      - Watauga
      - Wayne
      - Wilkes
      - Wilson
      - Yadkin
      - Yancey
      type: string
    DataCredit:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        publisher:
          type: string
        url:
          type: string
        attributions:
          type: array
          items:
            type: string
          description: Credit lines that the terms require.
      required:
      - attributions
      - publisher
      - url
    Draft:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        subjectLabel:
          type: string
        section:
          type: integer
        answers:
          $ref: '#/components/schemas/DraftAnswers'
        status:
          allOf:
          - $ref: '#/components/schemas/DraftStatus'
          description: '`submitted` once a plan from this draft is ready.'
        updatedAt:
          type: string
          format: date-time
      required:
      - answers
      - id
      - section
      - status
      - subjectLabel
      - updatedAt
    DraftAnswers:
      type: object
      description: An unanswered question is omitted. Rules across answers apply when
        a plan is requested.
      properties:
        subjectType:
          $ref: '#/components/schemas/SubjectType'
        transitionType:
          $ref: '#/components/schemas/TransitionType'
        releaseStatus:
          $ref: '#/components/schemas/ReleaseStatus'
        releaseDate:
          type: string
          format: date
        county:
          $ref: '#/components/schemas/County'
        needs:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          maxItems: 8
        hasHousing:
          $ref: '#/components/schemas/YesNoUnknown'
        takesMedication:
          $ref: '#/components/schemas/YesNoUnknown'
        hasChildren:
          $ref: '#/components/schemas/YesNoUnknown'
        isVeteran:
          type: boolean
        idDocuments:
          type: array
          items:
            $ref: '#/components/schemas/IdDocument'
          description: An empty list means that the person holds none.
          maxItems: 5
        convictionType:
          type: string
          maxLength: 200
        supervisionType:
          $ref: '#/components/schemas/SupervisionType'
        transportMode:
          $ref: '#/components/schemas/TransportMode'
        phoneAccess:
          $ref: '#/components/schemas/PhoneAccess'
        budgetLevel:
          $ref: '#/components/schemas/BudgetLevel'
    DraftAnswersRequest:
      type: object
      description: An unanswered question is omitted. Rules across answers apply when
        a plan is requested.
      properties:
        subjectType:
          $ref: '#/components/schemas/SubjectType'
        transitionType:
          $ref: '#/components/schemas/TransitionType'
        releaseStatus:
          $ref: '#/components/schemas/ReleaseStatus'
        releaseDate:
          type: string
          format: date
        county:
          $ref: '#/components/schemas/County'
        needs:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          maxItems: 8
        hasHousing:
          $ref: '#/components/schemas/YesNoUnknown'
        takesMedication:
          $ref: '#/components/schemas/YesNoUnknown'
        hasChildren:
          $ref: '#/components/schemas/YesNoUnknown'
        isVeteran:
          type: boolean
        idDocuments:
          type: array
          items:
            $ref: '#/components/schemas/IdDocument'
          description: An empty list means that the person holds none.
          maxItems: 5
        convictionType:
          type: string
          maxLength: 200
        supervisionType:
          $ref: '#/components/schemas/SupervisionType'
        transportMode:
          $ref: '#/components/schemas/TransportMode'
        phoneAccess:
          $ref: '#/components/schemas/PhoneAccess'
        budgetLevel:
          $ref: '#/components/schemas/BudgetLevel'
    DraftSaveRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        subjectLabel:
          type: string
          nullable: true
          maxLength: 40
        section:
          type: integer
          maximum: 6
          minimum: 1
        answers:
          $ref: '#/components/schemas/DraftAnswersRequest'
        updatedAt:
          type: string
          format: date-time
      required:
      - answers
      - section
      - updatedAt
    DraftStatus:
      enum:
      - draft
      - submitted
      type: string
    EditablePlanStatus:
      enum:
      - ready
      - archived
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    FailureCode:
      enum:
      - timeout
      - refusal
      - truncated_reply
      - truncated_prompt
      - empty_reply
      - invalid_reply
      - model_unauthorized
      - model_rate_limited
      - model_error
      - model_unreachable
      - invalid_answers
      - queue_unavailable
      - internal_error
      type: string
    FallbackLine:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        name:
          type: string
        phone:
          type: string
      required:
      - name
      - phone
    GeneratePlanRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        assessmentId:
          type: string
          format: uuid
      required:
      - assessmentId
    GenerationStage:
      enum:
      - queued
      - matching
      - writing
      - scheduling
      type: string
    IdDocument:
      enum:
      - birth_certificate
      - social_security_card
      - state_id
      - drivers_license
      - dd214
      type: string
    'Null':
      enum:
      - null
    PasswordChangeRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PatchedPlanEditRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        editedAt:
          type: string
          format: date-time
          description: For each field the later edit wins. The default is now.
        title:
          type: string
          minLength: 1
          maxLength: 80
        status:
          $ref: '#/components/schemas/EditablePlanStatus'
    PatchedStepEditRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        editedAt:
          type: string
          format: date-time
          description: For each field the later edit wins. The default is now.
        done:
          type: boolean
        dueDate:
          type: string
          format: date
        notes:
          type: string
          maxLength: 2000
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 3
    PatchedTaskEditRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        editedAt:
          type: string
          format: date-time
          description: For each field the later edit wins. The default is now.
        done:
          type: boolean
        dueDate:
          type: string
          format: date
    Phase:
      enum:
      - h72
      - d30
      - d90
      - m6
      type: string
    PhoneAccess:
      enum:
      - own
      - shared
      - none
      type: string
    Plan:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        assessmentId:
          type: string
          format: uuid
        revision:
          type: integer
          description: Increases with every edit.
        subjectLabel:
          type: string
          nullable: true
        title:
          type: string
          description: Empty until the plan is ready.
        county:
          $ref: '#/components/schemas/County'
        isVeteran:
          type: boolean
        status:
          $ref: '#/components/schemas/PlanStatus'
        planner:
          $ref: '#/components/schemas/Planner'
        generationStage:
          $ref: '#/components/schemas/GenerationStage'
        failureCode:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FailureCode'
          - $ref: '#/components/schemas/Null'
        createdAt:
          type: string
          format: date-time
        percentDone:
          type: integer
        stepCount:
          type: integer
        openStepDueDates:
          type: array
          items:
            type: string
            format: date
          description: One date for each open step, ascending.
        summary:
          type: string
        subjectType:
          $ref: '#/components/schemas/SubjectType'
        transitionType:
          $ref: '#/components/schemas/TransitionType'
        releaseDate:
          type: string
          format: date
        steps:
          type: array
          items:
            $ref: '#/components/schemas/Step'
          description: Sorted by `order`.
        resources:
          type: array
          items:
            $ref: '#/components/schemas/Resource'
          description: Those that the steps link.
      required:
      - assessmentId
      - county
      - createdAt
      - failureCode
      - generationStage
      - id
      - isVeteran
      - openStepDueDates
      - percentDone
      - planner
      - releaseDate
      - resources
      - revision
      - status
      - stepCount
      - steps
      - subjectLabel
      - subjectType
      - summary
      - title
      - transitionType
    PlanListItem:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        assessmentId:
          type: string
          format: uuid
        revision:
          type: integer
          description: Increases with every edit.
        subjectLabel:
          type: string
          nullable: true
        title:
          type: string
          description: Empty until the plan is ready.
        county:
          $ref: '#/components/schemas/County'
        isVeteran:
          type: boolean
        status:
          $ref: '#/components/schemas/PlanStatus'
        planner:
          $ref: '#/components/schemas/Planner'
        generationStage:
          $ref: '#/components/schemas/GenerationStage'
        failureCode:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FailureCode'
          - $ref: '#/components/schemas/Null'
        createdAt:
          type: string
          format: date-time
        percentDone:
          type: integer
        stepCount:
          type: integer
        openStepDueDates:
          type: array
          items:
            type: string
            format: date
          description: One date for each open step, ascending.
      required:
      - assessmentId
      - county
      - createdAt
      - failureCode
      - generationStage
      - id
      - isVeteran
      - openStepDueDates
      - percentDone
      - planner
      - revision
      - status
      - stepCount
      - subjectLabel
      - title
    PlanStatus:
      enum:
      - generating
      - ready
      - failed
      - archived
      type: string
    Planner:
      enum:
      - chat
      - catalog
      type: string
    ProblemReportRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        reason:
          $ref: '#/components/schemas/Reason'
      required:
      - reason
    Profile:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Role'
          - $ref: '#/components/schemas/Null'
        county:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/County'
          - $ref: '#/components/schemas/Null'
        isVeteran:
          type: boolean
        activePlanId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        plansThisMonth:
          type: integer
        monthlyPlanLimit:
          type: integer
        quotaMonth:
          type: string
        planner:
          allOf:
          - $ref: '#/components/schemas/Planner'
          description: Makes the next plan.
      required:
      - activePlanId
      - county
      - createdAt
      - email
      - id
      - isVeteran
      - monthlyPlanLimit
      - planner
      - plansThisMonth
      - quotaMonth
      - role
    ProfileUpdateRequest:
      type: object
      description: An omitted field is left unchanged.
      properties:
        role:
          $ref: '#/components/schemas/Role'
        county:
          $ref: '#/components/schemas/County'
        isVeteran:
          type: boolean
        activePlanId:
          type: string
          format: uuid
          nullable: true
    Reason:
      enum:
      - wrong_phone
      - wrong_address
      - wrong_hours
      - broken_website
      - closed
      - service_not_offered
      type: string
    ReleaseStatus:
      enum:
      - pre_release
      - released
      type: string
    RescheduleRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        releaseDate:
          type: string
          format: date
      required:
      - releaseDate
    ResetCodeRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ResetConfirmRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - password
    Resource:
      type: object
      description: A directory listing. An unknown value is null.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        resourceType:
          $ref: '#/components/schemas/ResourceType'
        typeLabel:
          type: string
        typeIcon:
          type: string
          description: A Material Design Icons name.
        typeRank:
          type: integer
          description: 0 is the most useful type.
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        description:
          type: string
        county:
          nullable: true
          description: Where it is located; null if phone-only.
          oneOf:
          - $ref: '#/components/schemas/County'
          - $ref: '#/components/schemas/Null'
        serviceCounties:
          type: array
          items:
            $ref: '#/components/schemas/County'
        isStatewide:
          type: boolean
        address:
          type: string
          nullable: true
          description: Null without a street.
        city:
          type: string
          nullable: true
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        phone:
          type: string
          nullable: true
        website:
          type: string
          nullable: true
        hours:
          type: string
          nullable: true
        eligibility:
          type: string
          nullable: true
        veteranFocused:
          type: boolean
        verifiedAt:
          type: string
          format: date
          nullable: true
        isStaffVerified:
          type: boolean
          description: verifiedAt is a staff check.
        source:
          type: string
          nullable: true
          description: The publisher of the data.
        active:
          type: boolean
        relevance:
          type: integer
          description: In search results only; a higher value is a better match.
      required:
      - active
      - address
      - categories
      - city
      - county
      - description
      - eligibility
      - hours
      - id
      - isStaffVerified
      - isStatewide
      - lat
      - lng
      - name
      - phone
      - resourceType
      - serviceCounties
      - source
      - typeIcon
      - typeLabel
      - typeRank
      - verifiedAt
      - veteranFocused
      - website
    ResourceType:
      enum:
      - adult_literacy
      - career_center
      - clerk_of_court
      - community_action_agency
      - community_college
      - community_health_center
      - cooperative_extension
      - coordinated_entry
      - credit_union
      - crisis_line
      - dmv_office
      - emergency_assistance
      - emergency_shelter
      - financial_counseling
      - food_pantry
      - free_clinic
      - harm_reduction
      - health_department
      - helpline
      - homeless_services
      - housing_authority
      - housing_counseling
      - job_search
      - job_training
      - legal_aid
      - legal_information
      - mental_health_clinic
      - opioid_treatment_program
      - probation_office
      - public_library
      - public_transit
      - recovery_housing
      - reentry_council
      - reentry_health
      - reentry_program
      - register_of_deeds
      - social_security_office
      - social_services
      - substance_use_treatment
      - transitional_housing
      - unemployment_insurance
      - va_benefits
      - va_health
      - vet_center
      - veteran_employment
      - veteran_housing
      - veterans_service_office
      - vocational_rehabilitation
      type: string
    Role:
      enum:
      - self
      - veteran
      - supporter
      - professional
      type: string
    Session:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        token:
          type: string
        userId:
          type: string
          format: uuid
      required:
      - token
      - userId
    SignInRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Step:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        planId:
          type: string
          format: uuid
        phase:
          $ref: '#/components/schemas/Phase'
        order:
          type: integer
        kind:
          $ref: '#/components/schemas/StepKind'
        category:
          $ref: '#/components/schemas/Category'
        title:
          type: string
        description:
          type: string
        dueDate:
          type: string
          format: date
        isDeadline:
          type: boolean
          description: Set by law or by an agency.
        isBeforeRelease:
          type: boolean
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
        notes:
          type: string
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
        sourceUrl:
          type: string
          nullable: true
        reviewedOn:
          type: string
          format: date
          nullable: true
        fallbackLine:
          allOf:
          - $ref: '#/components/schemas/FallbackLine'
          nullable: true
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
      required:
      - category
      - description
      - done
      - doneAt
      - dueDate
      - fallbackLine
      - id
      - isBeforeRelease
      - isDeadline
      - kind
      - notes
      - order
      - phase
      - planId
      - resourceIds
      - reviewedOn
      - sourceUrl
      - tasks
      - title
    StepCreateRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
          description: A repeated request with the same id adds nothing.
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 1000
        category:
          $ref: '#/components/schemas/Category'
        dueDate:
          type: string
          format: date
      required:
      - category
      - dueDate
      - title
    StepKind:
      enum:
      - routine
      - safety
      - legal
      type: string
    SubjectType:
      enum:
      - self
      - loved_one
      - client
      type: string
    SupervisionType:
      enum:
      - none
      - probation
      - post_release
      - parole
      - federal
      - unknown
      type: string
    Task:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        dueDate:
          type: string
          format: date
        done:
          type: boolean
      required:
      - done
      - dueDate
      - id
      - title
    TaskCreateRequest:
      type: object
      description: Fields are declared in snake_case, and are camelCase in JSON, errors
        and OpenAPI.
      properties:
        id:
          type: string
          format: uuid
          description: A repeated request with the same id adds nothing.
        title:
          type: string
          minLength: 1
          maxLength: 120
        dueDate:
          type: string
          format: date
      required:
      - title
    TransitionType:
      enum:
      - incarceration
      - military
      type: string
    TransportMode:
      enum:
      - car
      - rides
      - bus
      - none
      type: string
    YesNoUnknown:
      enum:
      - 'yes'
      - 'no'
      - unknown
      type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
