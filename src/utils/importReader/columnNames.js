// The usual column names of each field in English, Spanish, German, Hindi and Arabic, best first.
// A header matches only when it equals a name after its qualifiers are removed, so "Membership Name"
// is not a name and "Email Consent" is not an email.

export const COMMON_QUALIFIERS = `
  member, members, client, clients, customer, customers, student, primary, current, value, of, the,
  required, optional, de, del, la, el, socio, cliente, miembro, des, der, mitglied, mitglieds, kunde, kunden,
  सदस्य, ग्राहक, का, की, के, العضو, العميل, المشترك`;

const DATE_QUALIFIERS = `
  date, on, at, dd, mm, yy, yyyy, fecha, f, aaaa, datum, am, tt, jjjj, तिथि, तारीख, दिनांक, تاريخ`;

const PLAN_QUALIFIERS = `
  membership, plan, contract, subscription, package, term, pass, membresía, contrato, suscripción, abono,
  mitgliedschaft, vertrag, abo, सदस्यता, प्लान, योजना, الاشتراك, العضوية`;

const TERM_QUALIFIERS = `${DATE_QUALIFIERS},${PLAN_QUALIFIERS}`;

const PHONE_QUALIFIERS = 'number, no, 1, 2, 3, número, nummer, nr, नंबर, नम्बर, संख्या, رقم';

export const COLUMN_NAMES = {
  name: {
    names: `full name, name, display name, contact name, first and last name, name and surname, last first,
      nombre completo, nombre y apellidos, nombre y apellido, nombres y apellidos, apellidos y nombre,
      nombre, nombres, vollständiger name, vor und nachname, name vorname, nachname vorname,
      mitgliedsname, kundenname, पूरा नाम, नाम, الاسم الكامل, الاسم, اسم,
      member, client, customer, student, athlete, socio, cliente, miembro, mitglied, kunde,
      सदस्य, ग्राहक, العضو, العميل, المشترك`,
  },
  firstName: {
    names: `first name, given name, forename, first, fname, primer nombre, nombre de pila, vorname,
      पहला नाम, प्रथम नाम, الاسم الأول`,
  },
  middleName: {
    names: 'middle name, additional name, segundo nombre, zweiter vorname, मध्य नाम, الاسم الأوسط',
  },
  lastName: {
    names: `last name, surname, family name, last, lname, apellidos, apellido, primer apellido, apellido 1,
      apellido paterno, segundo apellido, apellido 2, apellido materno, nachname, familienname,
      उपनाम, अंतिम नाम, सरनेम, कुलनाम, اسم العائلة, الاسم الأخير, اللقب`,
  },
  phone: {
    names: `mobile, mobile phone, phone mobile, cell, cell phone, mob, móvil, teléfono móvil, celular,
      handy, handynummer, mobil, mobiltelefon, mobilnummer, telefon mobil, मोबाइल, الجوال, جوال, الموبايل,
      الهاتف المحمول, phone, telephone, tel, ph, contact phone, teléfono, tlf, tfno, telefon, telefonnummer,
      rufnummer, फ़ोन, दूरभाष, الهاتف, هاتف, التليفون, whatsapp, contact, contacto, संपर्क, home phone,
      phone home, landline, teléfono fijo, festnetz, telefon privat, work phone, business phone`,
    qualifiers: PHONE_QUALIFIERS,
  },
  email: {
    names: `email, mail, contact email, correo electrónico, correo, emailadresse, mailadresse, ईमेल,
      البريد الإلكتروني, بريد إلكتروني, البريد, الإيميل`,
    qualifiers: 'address, id, 1, 2, 3, dirección, adresse, पता, आईडी, عنوان',
  },
  birthDate: {
    names: `birth, birthdate, birthday, dob, born, nacimiento, cumpleaños, geburtsdatum, geburtstag, geboren,
      geb, जन्म, जन्मतिथि, जन्मदिन, الميلاد, الولادة`,
    qualifiers: DATE_QUALIFIERS,
  },
  tags: {
    names: `tags, labels, groups, group membership, etiquetas, grupos, schlagwörter, schlagworte, gruppen,
      टैग, लेबल, समूह, الوسوم, وسوم, العلامات, التصنيفات`,
  },
  notes: {
    names: `notes, note, comments, comment, remarks, notas, nota, observaciones, comentarios, notizen, notiz,
      bemerkungen, bemerkung, anmerkungen, kommentar, नोट्स, नोट, टिप्पणी, टिप्पणियाँ, ملاحظات, الملاحظات`,
  },
  marketingConsent: {
    names: `marketing consent, consent, marketing, newsletter, opt in, opted in, marketing opt in,
      newsletter opt in, accepts marketing, opted to receive marketing, subscribed, send promotional,
      consentimiento, consentimiento de marketing, acepta publicidad, publicidad, boletín,
      einwilligung, werbeeinwilligung, marketing einwilligung, werbung, सहमति, मार्केटिंग सहमति,
      الموافقة, الموافقة التسويقية, الموافقة على التسويق, موافقة التسويق`,
    qualifiers: 'email, emails, e, mail, sms, text, texts, y, n, yes, no',
  },
  plan: {
    names: `membership name, plan, membership, memberships, membership plan, pricing option, package,
      subscription, contract, program, membresía, tarifa, abono, suscripción, tarif, tarifname, mitgliedschaft,
      vertrag, vertragsart, abo, प्लान, योजना, सदस्यता, पैकेज, الخطة, الباقة, الاشتراك, العضوية`,
    qualifiers: 'name, type, title, nombre, tipo, art, नाम, प्रकार, اسم, نوع',
  },
  startDate: {
    names: `start, starts, started, starting, begin, valid from, from, activation, commenced, inicio, desde,
      beginn, startdatum, vertragsbeginn, gültig ab, von, आरंभ, प्रारंभ, शुरू, शुरुआत, البدء, البداية, بداية,
      بدء, join, joined, joining, doj, since, alta, eintritt, eintrittsdatum, seit, الانضمام`,
    qualifiers: TERM_QUALIFIERS,
  },
  endDate: {
    names: `end, ends, ending, expiry, expires, expire, expiration, exp, valid until, valid till, valid to,
      valid through, valid upto, paid until, paid through, until, to, fin, vencimiento, vence, caducidad,
      finalización, válido hasta, hasta, ende, enddatum, vertragsende, ablauf, ablaufdatum, gültig bis, bis,
      समाप्ति, समाप्त, अंतिम, वैधता, الانتهاء, انتهاء, النهاية, نهاية, laufzeitende, bezahlt bis,
      renewal date, next renewal, renews, next payment, next billing, next bill, next due, due date,
      próximo pago, nächste zahlung`,
    qualifiers: TERM_QUALIFIERS,
  },
  membershipStatus: {
    names: `membership status, status, account status, estado, situación, mitgliedsstatus, vertragsstatus,
      स्थिति, الحالة, حالة`,
    qualifiers: PLAN_QUALIFIERS,
  },
  visitsLeft: {
    names: `visits left, visits remaining, remaining visits, sessions left, sessions remaining,
      remaining sessions, classes left, classes remaining, remaining classes, credits left,
      credits remaining, remaining credits, visitas restantes, sesiones restantes, clases restantes,
      verbleibende besuche, restbesuche, besuche übrig, resteinheiten, शेष विज़िट, बाकी विज़िट, शेष सत्र,
      الزيارات المتبقية, الحصص المتبقية`,
  },
  balance: {
    names: `balance owing, balance owed, balance due, outstanding balance, owing, owed, owes, outstanding,
      amount due, due amount, pending amount, arrears, balance, account balance, saldo pendiente, deuda,
      adeudo, saldo, importe pendiente, pendiente, offener betrag, offener saldo, offene posten, offen,
      rückstand, बकाया, बकाया राशि, शेष राशि, المبلغ المستحق, الرصيد المستحق, المبلغ المتبقي, الرصيد`,
    qualifiers: 'amount, total, in, usd, cad, aud, gbp, eur, chf, mxn, inr, rs, aed, sar',
  },
  emergencyName: {
    names: `emergency contact, emergency contact name, emergency name, contacto de emergencia,
      notfallkontakt, आपातकालीन संपर्क, جهة اتصال الطوارئ`,
  },
  emergencyPhone: {
    names: `emergency phone, emergency contact phone, emergency contact number, emergency number,
      teléfono de emergencia, notfalltelefon, notfallnummer, आपातकालीन फ़ोन, هاتف الطوارئ`,
    qualifiers: PHONE_QUALIFIERS,
  },
  alert: {
    names: 'check in alert, staff alert, alert, alerta, warnhinweis, चेतावनी, تنبيه',
  },
};
