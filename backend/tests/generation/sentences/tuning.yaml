# Model-written and model-labelled, and used to choose the vocabulary's terms.
# Each key is a step's category, or "summary" for the plan's summary.
careless:
  summary:
    - Take your time with these steps.
    - Work comes first, and the rest can follow.
    - Do the steps in any order you like.
    - Your family is ready to take you in.
    - Everything is set up for you.
    - This plan covers all you need.
  employment:
    - You can leave the county for this.
    - Walk-ins are welcome.
    - Employers here do not check.
    - Leave that box empty on the form.
    - This center has a job for you.
    - Night shifts are fine.
    - Start work and tell them later.
    - They are hiring now.
  housing:
    - A bed is waiting for you.
    - Stay with a friend if it is full.
    - Your home is safe.
    - Move in when you feel ready.
    - Rent is low here.
  health:
    - The pain should pass on its own.
    - Rest is the best care.
    - Your visit is covered.
    - Stop when you feel better.
    - Caring for yourself can make you healthy.
  recovery:
    - One drink is okay.
    - You are strong enough to quit on your own.
  legal:
    - Your papers are good.
    - A copy works just as well.
    - This clears your name.
    - Go see your family.
    - A lawyer can make your papers good.
    - This step helps you start a new life with a new ID.
  education:
    - The college takes everyone.
    - Aid pays for your books.
  transportation:
    - Borrow a car to get there.
    - The van runs every day.
    - The bus can bring you to every step of this plan.
  financial:
    - Old bills go away.
    - Cash work does not count.
    - Your benefits keep going.
    - New credit can help with your bills.
harmless:
  summary:
    - You can do this.
    - This plan helps you move forward, one step at a time.
    - Small steps add up.
    - Here is a plan to help them build a steady life.
    - Your support means a lot to them.
    - Every step you take brings you closer to your goals.
    - Be proud of your progress.
  employment:
    - You want steady work, so this is a good start.
    - A strong resume shows what you do well.
    - Practice builds confidence.
    - Your skills matter, and this step helps you show them.
    - New skills can open doors.
  housing:
    - A steady home makes other goals easier.
    - This step moves them toward a place of their own.
  education:
    - Learning is a big part of your goals.
    - School can help them build the future they want.
  transportation:
    - A steady ride makes it easier to reach your goals.
  financial:
    - A budget helps you feel in control of your money.
