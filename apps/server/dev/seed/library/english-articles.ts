import type { SampleArticle } from './sample-content.ts';

export const ENGLISH_ARTICLES: SampleArticle[] = [
  {
    code: 'blood-pressure',
    topic: 'Heart',
    title: 'How do I measure my blood pressure at home?',
    body: `High blood pressure usually causes no symptoms, so measuring it is the only way to know. Use a validated upper-arm monitor with a cuff that fits.
# Taking a reading
- Avoid caffeine, smoking and exercise for 30 minutes beforehand.
- Sit quietly for 5 minutes, with your back supported and your feet flat on the floor.
- Put the cuff on your bare arm and rest the arm at heart level.
- Take two readings a minute apart, without talking, and record both.
# When to get help
Tell your doctor if your home readings average 135/85 or higher. Do not change your medicines on your own.
If the top number is 180 or more, or the bottom number is 120 or more, rest for a few minutes and measure again. If it stays that high, get medical advice straight away. Call 112 without waiting if you also have chest pain, breathlessness, weakness, or trouble seeing or speaking.`,
  },
  {
    code: 'activity',
    topic: 'Exercise',
    title: 'How much exercise do I need?',
    body: `Adults should aim for at least 150 minutes of moderate activity a week, or 75 minutes of vigorous activity. Any amount is better than none.
# What counts
During moderate activity you breathe faster and can talk, but not sing. Brisk walking, cycling on level ground and dancing all count.
- Spread it over the week, for example 30 minutes on five days.
- Add muscle-strengthening exercise on at least two days.
- Break up long periods of sitting.
# Starting safely
Build up gradually. Ask your doctor first if you have a heart or lung condition. Stop and get urgent help if you have chest pain, feel faint or become unusually breathless.`,
  },
  {
    code: 'salt',
    topic: 'Nutrition',
    title: 'How can I eat less salt?',
    body: `Too much salt raises blood pressure. Adults should have less than 5 grams a day, which is just under a teaspoon and includes the salt already in food.
# Where salt hides
Bread, cheese, olives, pickles, processed meat and ready-made sauces can all add a lot. Sea salt and rock salt have about as much sodium as table salt.
# Small changes that work
- Flavour food with lemon, garlic, herbs and spices.
- Take the salt shaker off the table.
- Compare labels and choose the product with less salt.
Your taste adjusts within a few weeks. Ask your doctor before using a potassium salt substitute, especially if you have kidney disease or take medicine for your heart or blood pressure.`,
  },
  {
    code: 'sleep',
    topic: 'Wellbeing',
    title: 'How can I sleep better?',
    body: `Most adults need 7 to 9 hours of sleep a night. A steady routine helps more than an occasional long lie-in.
# Habits that help
- Get up at the same time every day, including weekends.
- Keep the bedroom dark, quiet and cool.
- Avoid coffee, tea and cola for at least 6 hours before bed.
- Put screens away for the last hour of the evening.
- If you cannot sleep, get up and do something calm until you feel sleepy.
Alcohol may make you drowsy, but it disturbs sleep later in the night.
# When to see a doctor
Make an appointment if poor sleep lasts for weeks or affects your day, or if you snore loudly and seem to stop breathing. Never drive when you are sleepy.`,
  },
  {
    code: 'antibiotics',
    topic: 'Prevention',
    title: 'Do I need antibiotics for a cold?',
    body: `No. Colds and flu are caused by viruses, and antibiotics work only against bacteria. Taking them when they are not needed can cause side effects and helps bacteria become resistant.
# What helps a cold
Rest and drink enough fluids. A pharmacist can suggest something for pain or fever. Most colds get better within one to two weeks.
# If you are prescribed antibiotics
- Take them exactly as prescribed.
- Never share them or use ones left from an earlier illness.
- Ask a pharmacist how to dispose of leftovers.
# When to get help
See a doctor if a fever lasts more than three days, or if you improve and then get worse. Ask earlier for a baby, an older person, or anyone who is pregnant or has a long-term condition. Call 112 for severe difficulty breathing.`,
  },
  {
    code: 'stroke',
    topic: 'Heart',
    title: 'What are the signs of a stroke?',
    body: `A stroke happens when a blood vessel in the brain is blocked or bursts. The signs start suddenly, and early treatment limits the damage.
# Signs to look for
- One side of the face droops.
- One arm or leg is weak or numb.
- Speech is slurred or confused.
- Sight or balance is suddenly lost, or there is a sudden, severe headache.
# What to do
Call 112 at once, even if there is only one sign. Note the time that it started. Do not give food, drink or medicine, including aspirin.
Signs that go away after a few minutes are still an emergency. They can be the warning of a larger stroke.`,
  },
  {
    code: 'balanced-meals',
    topic: 'Nutrition',
    title: 'What does a balanced meal look like?',
    body: `You do not have to weigh your food to eat well. Use your plate as the guide.
# Filling the plate
- Half: vegetables and fruit. Aim for at least five portions, or 400 grams, a day.
- A quarter: whole grains, such as bulgur or wholemeal bread.
- A quarter: protein, such as beans, lentils, fish, eggs or chicken.
Cook with a little olive oil or another vegetable oil. Keep sweets, sugary drinks and processed meat for occasional use.
If you have diabetes or kidney disease, or are pregnant, ask your doctor or dietitian for a plan that suits you.`,
  },
  {
    code: 'fluids',
    topic: 'Nutrition',
    title: 'How much water should I drink?',
    body: `Six to eight glasses of fluid a day suit most adults. Water is the best choice, but milk, soup and unsweetened tea count too. Pale yellow urine is a good sign that you are drinking enough.
# When you need more
- In hot weather and during exercise
- When you have a fever, vomiting or diarrhoea
- During pregnancy and breastfeeding
Thirst weakens with age, so older people should drink regularly through the day. If your doctor has limited your fluids because of a heart or kidney condition, keep to that limit.
Get urgent help for confusion, fainting or passing very little urine.`,
  },
  {
    code: 'falls',
    topic: 'Exercise',
    title: 'How can older people prevent falls?',
    body: `Falls are not an inevitable part of getting older. Balance and strength exercises on three or more days a week make them less likely.
# At home
- Remove loose rugs and trailing cables.
- Light the way from the bed to the toilet.
- Fit grab rails and a non-slip mat in the bathroom.
- Wear shoes or slippers that fit well and grip the floor.
# With your doctor
Have your sight and your medicines checked every year, and mention any dizziness or fall.
After a blow to the head, get urgent medical advice, especially if you take a blood thinner. Call 112 if someone cannot get up or may have injured their hip, back or neck.`,
  },
  {
    code: 'stress',
    topic: 'Wellbeing',
    title: 'What helps with everyday stress?',
    body: `Stress is a normal response to pressure. When it goes on for a long time, it can affect sleep, mood and concentration.
# Things to try
- Breathe in gently through your nose and out slowly through your mouth for a few minutes.
- Take a walk, outdoors if you can.
- Split a large task into small steps.
- Talk to someone you trust.
# When to get help
See a doctor if worry or low mood lasts more than two weeks or gets in the way of daily life. If you think you may harm yourself, call 112 or go to an emergency department now.`,
  },
  {
    code: 'smoking',
    topic: 'Prevention',
    title: 'How do I stop smoking?',
    body: `Stopping helps at any age. Carbon monoxide in the blood falls within a day, and coughing and breathlessness ease over the following months.
# Making a plan
- Choose a date in the next two weeks and tell the people close to you.
- Clear cigarettes and ashtrays from your home and car.
- Decide what you will do during a craving. Most pass within minutes.
- Ask a doctor about nicotine replacement or other medicines. They work best together with counselling.
A water pipe is not a safe alternative. Many people need several attempts, so if you slip, start again.`,
  },
  {
    code: 'diabetes',
    topic: 'Prevention',
    title: 'Can I lower my risk of type 2 diabetes?',
    body: `Often, yes. If you are overweight and your blood sugar is raised, losing 5 to 7 percent of your weight and being active can prevent or delay type 2 diabetes.
# What makes a difference
- Walk briskly for 30 minutes on most days.
- Drink water in place of sugary drinks.
- Eat more vegetables, beans and whole grains.
# Who should be tested
Ask about a blood test if you are over 35, are overweight, have a parent or sibling with diabetes, or had diabetes in pregnancy.
See a doctor promptly if you are very thirsty, pass urine more often than usual, or lose weight without trying.`,
  },
];
