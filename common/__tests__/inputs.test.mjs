import fc from "fast-check";
import { expect, test } from "vitest";
import { codeInput, emailInput, nameInput, phoneInput, shortCodeInput } from "../inputs.js";

test.each([
  [phoneInput, "(+91) 91234.56789", "+919123456789"],
  [phoneInput, "९१२३४ ५६७८९", "+919123456789"],
  [phoneInput, "\u202a+91 91234\u00a056789\u202c", "+919123456789"],
  [phoneInput, "91234 5678", undefined],
  [phoneInput, "+44 7400 123456", undefined],
  [emailInput, " Asha@Example.COM\n", "asha@example.com"],
  [emailInput, "a@example.com, b@example.com", undefined],
  [codeInput, "012 345", "012345"],
  [nameInput, "  ಆಶಾ \t ರಾವ್ ", "ಆಶಾ ರಾವ್"],
  [nameInput, "a".repeat(101), undefined],
  [shortCodeInput, " save10 ", "SAVE10"]
])("input %# reads what people type", (input, typed, expected) => {
  expect(input.safeParse(typed).data).toBe(expected);
});

test("a mobile number is the same with any prefix and spacing", () => {
  const gaps = fc.array(fc.constantFrom("", " ", "-", "–"), { minLength: 10, maxLength: 10 });
  const prefixes = fc.constantFrom("", "0", "91", "+91", "0091");
  fc.assert(
    fc.property(
      fc.integer({ min: 9_000_000_000, max: 9_999_999_999 }),
      prefixes,
      gaps,
      (number, prefix, spacing) => {
        const typed = prefix + [...String(number)].map((digit, index) => spacing[index] + digit).join("");
        expect(phoneInput.parse(typed)).toBe(`+91${number}`);
      }
    )
  );
});

test("any text is either refused in a rider's words or cleaned once and for all", () => {
  const inputs = fc.constantFrom(phoneInput, emailInput, codeInput, nameInput);
  fc.assert(
    fc.property(inputs, fc.string({ unit: "binary" }), (input, typed) => {
      const { data, error } = input.safeParse(typed);
      if (error) expect(error.issues[0].message).toMatch(/^input:/);
      else expect(input.parse(data)).toBe(data);
    })
  );
});
