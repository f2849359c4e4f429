# The only words and phrases that the AI may write. The prompt lists them, and the server drops a
# sentence that holds anything else.
#
# Add nothing that can state a permission, denial, amount, time, cost, duty or fact about an office,
# and no word for a person. Words such as "is", "can", "not", "get", "go" and "take" can do so, and
# appear only inside a phrase.
general: [
  a, an, the, this, these, each, every, other, you, your, yourself, they, them, their,
  and, so, to, for, of, with, about, toward, forward, ahead, closer,

  plan, plans, planning, step, steps, goal, goals, start, path, future, life, progress, hope,
  support, confidence, courage, strength, effort, practice, choices, questions, routine, foundation,

  help, helps, helping, build, builds, building, make, makes, making, find, finding, reach, grow,
  show, shows, learn, know, knowing, feel, want, matter, matters, prepare, asking, having, caring,

  good, strong, stronger, steady, stable, small, new, simple, easier, proud, confident, prepared,

  can help, can make, can build, can feel, can open doors, opens doors, can bring peace of mind,
  is a good start, is a good step, is a good first step, is a smart first step, is a big step,
  is a step toward, is a big part of, is important, is worth it, here is a plan, here is your plan,
  you can do this, they can do this, you are not alone, they are not alone, you are building,
  they are building, one step at a time, take one step at a time, step by step, next step,
  next steps, first steps, next chapter, keep going, good luck, be proud, add up, adds up,
  means a lot, takes courage, move forward, moving forward, moves you, moves them, brings you closer,
  brings them closer, get ready, feel ready, stay strong, stay on track, in control, peace of mind,
  of your own, of their own, what you do well, what they do well, what matters, you take, they take,
  make it easier, makes it easier,
]

# A note may also use the terms of its own step's category. The title and summary may use none: they
# show on a shared phone, and the user can leave a category out of the PDF. The legal, health and
# recovery categories have none, nor do benefits and debt: text about those comes from the steps alone.
by_category:
  employment: [work, job, jobs, career, resume, skills, experience, interview, training, NCWorks]
  housing: [home, housing, place, place to live]
  education: [school, class, classes, college, learning, skills, education]
  transportation: [ride, rides, trips, bus, routes, get around]
  financial: [money, budget, savings, bank account, phone]
