import { SAMPLE_FILES } from '../samples/sampleFiles'

export const FileSection = ({ files, onShareSample }) => {
  const handleFileChange = async ({ target: input }) => {
    const [file] = input.files
    files.shareFile(file.name, new Uint8Array(await file.arrayBuffer()))
    // Without this, choosing the same file again would fire no change event.
    input.value = ''
  }

  return (
    <section>
      <h2>Share a file to Calsift</h2>
      {SAMPLE_FILES.map(({ label }) => (
        <button key={label} onClick={() => onShareSample(label)}>
          {label}
        </button>
      ))}
      <label>
        File from disk
        <input type="file" onChange={handleFileChange} />
      </label>
    </section>
  )
}
