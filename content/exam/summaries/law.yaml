id: law
chapter: law
body:
  zh: |
    - **五类**：微型空机小于0.25千克；轻型空机4千克且起飞7千克以内；小型15千克且25千克以内；中型起飞150千克以内；再重是大型。
    - **门槛**：实名登记不分轻重；单位的运营合格证从轻型起；执照从小型起；适航许可从中型起。经营性飞行和小型以上都须投保责任险。
    - **执照**：有效期6年，定期检查24个日历月，教员等级36个日历月。常规农用作业凭操作证书。
    - **空域**：真高120米以上及机场、边境、重要设施上方是管制空域，其余是微、轻、小型的适飞空域。真高从正下方地面算起。
    - **时限**：前1日12时前申请，21时前批复，起飞1小时前报告；紧急任务30分钟前申请，10分钟前批复；安全问题在降落后24小时内报告。
    - **适飞空域仍须申请**：中继飞行、危险品或投放物品、飞越集会人群、在移动的交通工具上操控、分布式或集群。
    - **避让**：让有人机、无动力航空器和车船；单架让集群；微型让其他无人机。
    - **酒精**：饮酒后8小时内、血液酒精含量达到0.04%或仍受影响，都不得操控。
    - **空中交通服务**：管制防相撞，情报给建议，告警为搜救。改航路、改高度先获许可。
    - **2026年5月1日两项国标**：先登记、后激活才能飞；运行识别广播式与网络式兼备，至少每秒一次，不能关闭。
    - **2026年两部新法**：违规飞行情节较重拘留5至10日，非法越境10至15日；新《民用航空法》7月1日施行，《暂行条例》继续适用。
    - **一般情节罚款**：未登记200元以下，擅入管制空域500元以下（公安）；无执照5000元至5万元（民航）。
  en: |
    - **Classes**: micro is under 0.25 kg empty; light is up to 4 kg empty and 7 kg at take-off; small up to 15 kg and 25 kg; medium up to 150 kg at take-off; anything heavier is large.
    - **Thresholds**: every drone is registered; an organisation's operator certificate starts at light, the licence at small and airworthiness approval at medium. Commercial flights and small or larger drones need liability cover.
    - **Licence**: valid for 6 years, with a check every 24 calendar months; the instructor rating lasts 36. Routine farm work uses an operating certificate.
    - **Airspace**: it is controlled above 120 m AGL and over airports, borders and key sites; the rest is flyable for micro, light and small. Height AGL is measured from the ground directly below.
    - **Deadlines**: apply by 12:00 the day before, decision by 21:00, report 1 hour before take-off. Urgent missions apply 30 minutes ahead, with a decision 10 minutes ahead. Report a safety problem within 24 hours of landing.
    - **Apply even in flyable airspace** for relay flight, dangerous goods or drops, flight over crowds, piloting from a moving vehicle, and distributed or swarm flight.
    - **Give way** to manned and unpowered aircraft and to vehicles. A single drone yields to a swarm, and micro to other drones.
    - **Alcohol**: no piloting within 8 hours of drinking, at 0.04% or more, or while affected.
    - **Air traffic services**: control prevents collisions, information advises, and alerting is for search and rescue. Get clearance before changing route or level.
    - **Two standards from 1 May 2026**: register, then activate, then fly. Identification is both broadcast and networked, at least once a second, with no off switch.
    - **Two statutes from 2026**: a relatively serious airspace breach brings 5 to 10 days' detention, and crossing the border 10 to 15. The revised Civil Aviation Law dates from 1 July, and the Interim Regulation still applies.
    - **Ordinary fines**: up to 200 yuan if unregistered and up to 500 for an incursion (police); 5,000 to 50,000 if unlicensed (CAAC).
