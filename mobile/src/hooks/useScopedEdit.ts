import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'
import type { z } from 'zod'

import { hasErrorCode } from '@/api/errors'
import type { Schemas } from '@/api/types'

type EditScope = Schemas['EditScope']

interface ScopedEditOptions<Source, Values> {
  /** The stored rows when the form opens. Later values are ignored, so that a concurrent edit is a version conflict. */
  initialSource: Source
  fetchSource: () => Promise<Source>
  createValues: (source: Source, scope: EditScope) => Values
  createSchema: (base: Values, scope: EditScope) => z.ZodType<Values, Values>
  /** Applies the user's edits, which turned `previousBase` into `current`, to `nextBase`. */
  rebaseValues: (current: Values, previousBase: Values, nextBase: Values, scope: EditScope) => Values
}

/** The form of an edit to one date or to all upcoming dates. The user's edits survive a scope change and a conflict. */
export function useScopedEdit<Source, Values extends FieldValues>(options: ScopedEditOptions<Source, Values>) {
  const [source, setSource] = useState(options.initialSource)
  const [scope, setScope] = useState<EditScope>('thisDate')
  const base = options.createValues(source, scope)
  const form = useForm<Values, unknown, Values>({
    defaultValues: base as DefaultValues<Values>,
    resolver: zodResolver(options.createSchema(base, scope)),
  })

  function rebaseForm(nextSource: Source, nextScope: EditScope) {
    const nextBase = options.createValues(nextSource, nextScope)
    const values = options.rebaseValues(form.getValues(), base, nextBase, nextScope)
    form.reset(nextBase)
    form.reset(values, { keepDefaultValues: true })
    setSource(nextSource)
    setScope(nextScope)
  }

  /** Awaits `request`. On a version conflict it rebases the form on the stored rows, and then rejects as well. */
  async function awaitSave(request: Promise<unknown>): Promise<void> {
    try {
      await request
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) rebaseForm(await options.fetchSource(), scope)
      throw error
    }
  }

  const changeScope = (nextScope: EditScope) => rebaseForm(source, nextScope)
  return { form, source, base, scope, changeScope, awaitSave }
}
