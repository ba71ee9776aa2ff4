id: teaching
chapter: teaching
levels: [instructor]
body:
  zh: |
    - **六条学习定律**：准备、练习、效果、首因、强度、近因。第一次就教对是首因律，课末小结是近因律。
    - **四个学习水平**：机械记忆、理解、应用、关联。把知觉联成整体是领悟，威胁使知觉变窄。
    - **高原现象**是暂时停滞，应解释并变换方法。旧技能促进新技能是正迁移，干扰是负迁移。
    - **遗忘**先快后慢，复习先密后疏；短时记忆容量小，带飞时一次只提一两点。
    - **需要层次**：生理、安全、归属、尊重、自我实现。多用可达到的阶段目标来激励。
    - **防御机制**：怪别人是投射，找借口是合理化，以长掩短是补偿。学员僵住时先接管。
    - **教学四步**：准备、讲授、应用、复习与评价。目标写明行为、条件、标准；大纲管课程，教案管一次课。
    - **沟通**要具体，用复述和演示确认理解；教具为目标服务。
    - **方法**：新知识用讲座，有基础用讨论，技能按讲解、示范、监督下练习、评价进行。操纵权交接用三步口令。
    - **讲评**客观、具体、给出改法。信度是测得稳，效度是测得对。只为真实完成的训练签字。
  en: |
    - **Six laws of learning**: readiness, exercise, effect, primacy, intensity and recency. Teaching it right first time is primacy; a closing summary is recency.
    - **Four levels**: rote, understanding, application and correlation. Insight groups perceptions into a whole, and threat narrows perception.
    - A **plateau** is temporary: explain it and vary the method. Transfer is positive when an old skill helps and negative when it hinders.
    - **Forgetting** is fastest at first, so review early and then space it out. Short-term memory is small: give one or two prompts at a time.
    - **Needs**: physiological, safety, belonging, esteem and self-actualisation. Motivate with reachable interim goals.
    - **Defence mechanisms**: blaming others is projection, making excuses is rationalisation, and hiding behind a strength is compensation. If a student freezes, take control first.
    - **Four teaching steps**: preparation, presentation, application and assessment. An objective states behaviour, conditions and criteria. The syllabus covers the course, and a plan one lesson.
    - **Communicate** in concrete words and confirm by read-back and demonstration. Aids serve the objective.
    - **Methods**: lecture for new material, discuss what is already known, and teach skills by explanation, demonstration, supervised practice and assessment. Pass control in three calls.
    - A **critique** is objective, specific and offers a remedy. Reliability is consistency; validity is measuring the right thing. Sign only for training really done.
