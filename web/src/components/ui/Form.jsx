import { Button } from "./Button.jsx";
import { Notice } from "./Notice.jsx";

/** The fields of a `useApiForm`, then any refusal, then the button named by `action`. */
export function Form({ form, action, children }) {
  return (
    <form className="stack" noValidate onSubmit={form.submit}>
      {children}
      {form.error && <Notice tone="danger">{form.error}</Notice>}
      <Button type="submit" busy={form.busy}>
        {action}
      </Button>
    </form>
  );
}
