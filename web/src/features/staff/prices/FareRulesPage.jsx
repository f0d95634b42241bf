import { formatMoney } from "@payana/common/money.js";
import { asTyped, fareRuleInput } from "@payana/common/priceInputs.js";
import { bookingTypes } from "@payana/common/rides.js";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { VehicleIcon } from "../../../components/ride/VehicleIcon.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { fareRules, prices } from "../api.js";
import { FormAction } from "../components/Actions.jsx";
import { FieldGrid } from "../components/Details.jsx";
import { RupeeField } from "../components/RupeeField.jsx";
import { Table } from "../components/Table.jsx";
import { formatRupeeInput } from "../formValues.js";
import { createPolledQuery } from "../queries.js";

/** Adds the package prices of the rule's vehicle class, because one form edits both. */
function mergePackagePrices(rule, packages) {
  const classPackages = packages.filter(({ vehicleClass }) => vehicleClass === rule.vehicleClass);
  return {
    ...rule,
    ...Object.fromEntries(classPackages.map(({ rentalPackage, price }) => [rentalPackage, price]))
  };
}

function RuleTable({ bookingType, rules }) {
  const { t } = useTranslation("ride");
  const schema = fareRuleInput(asTyped, bookingType);
  const amountFields = Object.keys(schema.shape);
  const mapAmountFields = (getValue) =>
    Object.fromEntries(amountFields.map((field) => [field, getValue(field)]));
  const title = t(bookingType === "driverHire" ? "kind.driverHire" : `bookingType.${bookingType}`);
  const getRuleName = ({ vehicleClass }) =>
    t(vehicleClass ? `vehicleClass.${vehicleClass}` : "desk:column.car");

  const columns = {
    vehicle: (rule) => (
      <span className="row">
        <VehicleIcon vehicleClass={rule.vehicleClass} />
        {getRuleName(rule)}
      </span>
    ),
    ...mapAmountFields((field) => (rule) => formatMoney(rule[field]))
  };

  const renderEditAction = (rule) => (
    <FormAction
      i18nKey="deskMoney:rule"
      values={{ name: `${title} · ${getRuleName(rule)}` }}
      schema={schema}
      defaultValues={mapAmountFields((field) => formatRupeeInput(rule[field]))}
      onExecute={(values) => prices.saveRule(rule, values)}
    >
      {(form) => (
        <FieldGrid>
          {amountFields.map((field) => (
            <RupeeField key={field} label={t(`desk:column.${field}`)} {...form.field(field)} />
          ))}
        </FieldGrid>
      )}
    </FormAction>
  );

  return (
    <section className="stack tight" aria-label={title}>
      <h2>{title}</h2>
      <p className="muted">{t(`deskMoney:rule.about.${bookingType}`)}</p>
      <Table columns={columns} rows={rules} renderActions={renderEditAction} />
    </section>
  );
}

export function FareRulesPage() {
  return (
    <QueryState query={useQuery(createPolledQuery(["prices", "rules"], fareRules))}>
      {({ rules, packages }) =>
        [...bookingTypes, "driverHire"].map((bookingType) => (
          <RuleTable
            key={bookingType}
            bookingType={bookingType}
            rules={rules
              .filter((rule) => rule.bookingType === bookingType)
              .map((rule) => mergePackagePrices(rule, packages))}
          />
        ))
      }
    </QueryState>
  );
}
